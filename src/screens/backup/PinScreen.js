import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PinBoxes } from '../../components/backup/PinBoxes';
import { CodeInput, RecoveryCode } from '../../components/backup/RecoveryCode';
import { Footer } from '../../components/forms';
import {
  Button,
  ChoiceRow,
  Page,
  RowGroup,
  Scroll,
  TaskError,
  Text,
} from '../../components/ui';
import { usePractice } from '../../hooks/practice';
import { useTask } from '../../hooks/task';
import { PIN_LENGTH, readCode } from '../../rules/backup';
import { toast } from '../../store/toast';

const PROTECTION_ICONS = { withCode: 'shield-key-outline', pinOnly: 'dialpad' };

/** Sets the `first` PIN with its choice of a recovery code, changes the PIN, or adds the `codeOnly`. */
export function PinScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { backup } = usePractice();
  const { first, codeOnly } = route.params;
  const opening = first ? 'pin' : 'newPin';
  const [recoveryCode] = useState(backup.newRecoveryCode);
  const [pin, setPin] = useState(null);
  const [{ step, typed = '', problem }, setState] = useState({
    step: codeOnly ? 'showCode' : opening,
  });
  const type = text => setState({ step, typed: text });
  const refuse = reason => setState({ step, typed, problem: reason });
  const saving = useTask(async withCode => {
    await backup.protect({ pin, recoveryCode: withCode && recoveryCode });
    navigation.goBack();
    toast(t(codeOnly ? 'backup.codeSet' : 'backup.pinSet'));
  });

  function takePin() {
    setPin(typed);
    return typed.length === PIN_LENGTH
      ? setState({ step: 'repeatPin' })
      : refuse('pinShort');
  }

  const onward = {
    [opening]: takePin,
    repeatPin() {
      if (typed !== pin) {
        return setState({ step: opening, problem: 'pinMismatch' });
      }
      return first ? setState({ step: 'choose' }) : saving.run(false);
    },
    choose: () =>
      typed === 'withCode' ? setState({ step: 'showCode' }) : saving.run(false),
    showCode: () => setState({ step: 'repeatCode' }),
    repeatCode: () =>
      readCode(typed) === recoveryCode
        ? saving.run(true)
        : refuse('codeMismatch'),
  }[step];
  const error = problem && t(`invalid.${problem}`);
  const words = part => t(`backup.setUp.${step}.${part}`);

  return (
    <Page title={t(codeOnly ? 'backup.code' : 'backup.pin')}>
      <Scroll narrow>
        <Text variant="figure" role="heading">
          {words('title')}
        </Text>
        <Text ink="secondary">{words('text')}</Text>
        {(step === opening || step === 'repeatPin') && (
          <PinBoxes
            key={step}
            label={words('label')}
            value={typed}
            onChange={type}
            onSubmitEditing={onward}
            error={error}
            autoFocus
          />
        )}
        {step === 'choose' && (
          <View role="radiogroup" aria-label={words('title')}>
            <RowGroup>
              {Object.entries(PROTECTION_ICONS).map(([name, icon]) => (
                <ChoiceRow
                  key={name}
                  icon={icon}
                  title={words(`${name}.title`)}
                  caption={words(`${name}.risk`)}
                  chosen={typed === name}
                  onPress={() => type(name)}
                />
              ))}
            </RowGroup>
          </View>
        )}
        {step === 'showCode' && <RecoveryCode code={recoveryCode} />}
        {step === 'repeatCode' && (
          <>
            <CodeInput
              value={typed}
              onChangeText={type}
              onSubmitEditing={onward}
              error={error}
            />
            <Button
              title={words('back')}
              tone="raised"
              small
              onPress={() => setState({ step: 'showCode' })}
            />
          </>
        )}
      </Scroll>
      <Footer>
        <TaskError error={saving.error} />
        <Button
          title={t('action.continue')}
          disabled={step === 'choose' && !typed}
          busy={saving.busy}
          onPress={onward}
        />
      </Footer>
    </Page>
  );
}
