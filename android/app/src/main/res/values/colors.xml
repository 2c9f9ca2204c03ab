<resources>
    <color name="bootsplash_background">#F4F7F8</color>
    <color name="accent">#005F73</color>
    <color name="mark">#005F73</color>
</resources>
