import { Fragment, useEffect, useReducer, useState } from 'react';
import { TEST_PASSCODE } from './passcode';
import { SCENES } from './scenes';

/** Plays the phone around the app. */
export function Panel({ phone }) {
  const [open, setOpen] = useState(false);
  const [, redraw] = useReducer(count => count + 1, 0);
  const { faults } = phone;
  useEffect(() => {
    document.body.classList.toggle('large-text', Boolean(faults.largeText));
  });

  function setFault(name, on) {
    faults[name] = on;
    if (name === 'airplaneMode') {
      phone.setAirplaneMode(on);
    } else if (name === 'noScreenLock') {
      // Changing the screen lock means a trip to the system's settings and back.
      phone.setActive(false).then(() => phone.setActive(true));
    }
    redraw();
  }

  return (
    <>
      <button
        className="handle"
        aria-label="Preview panel"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      />
      <section
        className={open ? 'panel open' : 'panel'}
        aria-label="Play the phone"
        onPointerEnter={redraw}
      >
        <h2>Alcove preview</h2>
        <p>
          Not for real client data: the key sits in this browser, unprotected.
          Test passcode {TEST_PASSCODE}.
        </p>
        {Object.entries(SCENES).map(([group, scenes]) => (
          <Fragment key={group}>
            <h3>{group}</h3>
            {Object.entries(scenes.events).map(([title, play]) => (
              <button
                key={title}
                onClick={() => {
                  setOpen(false);
                  play(phone);
                }}
              >
                {title}
              </button>
            ))}
            {Object.entries(scenes.faults).map(([name, title]) => (
              <label key={name}>
                <input
                  type="checkbox"
                  checked={Boolean(faults[name])}
                  onChange={event => setFault(name, event.target.checked)}
                />
                {title}
              </label>
            ))}
          </Fragment>
        ))}
      </section>
    </>
  );
}
