<resources>
    <color name="bootsplash_background">#0E171B</color>
    <color name="accent">#7CCFE2</color>
</resources>
