import { useState } from 'react';
import { create } from 'zustand';
import { TEST_PASSCODE } from '../passcode';

const useDialog = create(() => ({ shown: null }));

/** Shows what the phone itself would, above the app, and gives what `close` is called with. */
export const showDialog = (title, Body) =>
  new Promise(resolve => {
    function close(answer) {
      useDialog.setState({ shown: null });
      resolve(answer);
    }
    closeDialog();
    useDialog.setState({ shown: { title, Body, close } });
  });

export const closeDialog = () => useDialog.getState().shown?.close();

/** A dialog with some content and buttons; gives the title of the one pressed. */
export const showMessage = (title, content, buttons) =>
  showDialog(title, ({ close }) => (
    <>
      {content}
      {buttons.map((button, i) => (
        <button
          key={button}
          className={i === 0 ? 'main' : undefined}
          onClick={() => close(button)}
        >
          {button}
        </button>
      ))}
    </>
  ));

const BIOMETRIC_TRIES = 3;

export function DevicePrompt({ close }) {
  const [failed, setFailed] = useState(0);
  const [wrong, setWrong] = useState(false);

  function check(form) {
    return form.get('passcode') === TEST_PASSCODE
      ? close('passed')
      : setWrong(true);
  }

  return (
    <>
      {failed < BIOMETRIC_TRIES ? (
        <>
          <p role="status">
            {failed
              ? `Not recognised (${failed} of ${BIOMETRIC_TRIES})`
              : 'This stands in for the phone’s own prompt.'}
          </p>
          <button className="main" onClick={() => close('passed')}>
            Use fingerprint
          </button>
          <button onClick={() => setFailed(failed + 1)}>Fail a try</button>
          <button onClick={() => setFailed(BIOMETRIC_TRIES)}>
            Use passcode
          </button>
        </>
      ) : (
        <form action={check}>
          <p role="status">
            {wrong && 'Wrong passcode. '}The test passcode is {TEST_PASSCODE}.
          </p>
          <input
            name="passcode"
            type="password"
            inputMode="numeric"
            autoComplete="off"
            aria-label="Device passcode"
            autoFocus
          />
          <button className="main">Confirm</button>
        </form>
      )}
      <button onClick={() => close()}>Cancel</button>
    </>
  );
}

export function SystemDialogs() {
  const { title, Body, close } = useDialog(state => state.shown) ?? {};
  return (
    Body && (
      <div className="system">
        <div role="dialog" aria-label={title}>
          <h2>{title}</h2>
          <Body close={close} />
        </div>
      </div>
    )
  );
}
