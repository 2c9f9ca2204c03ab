import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { space } from '../../theme';
import { InvalidFieldsContext, Scroll } from '../ui';

/** Scrolls a refused form to its first invalid field, with the label and error in view. */
export function FieldScroll({ children }) {
  const scroll = useRef(null);
  const [invalid] = useState(() => new Set());
  const { submitCount } = useFormState();

  useEffect(() => {
    let highest = Infinity;
    invalid.forEach(view =>
      view.current.measureLayout(scroll.current.getInnerViewRef(), (_, top) => {
        highest = Math.min(highest, top);
        scroll.current?.scrollTo({ y: highest - space.lg, animated: false });
      }),
    );
  }, [invalid, submitCount]);

  return (
    <InvalidFieldsContext value={invalid}>
      <Scroll ref={scroll} narrow>
        {children}
      </Scroll>
    </InvalidFieldsContext>
  );
}
