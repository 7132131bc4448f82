import { TARGET_RANGES } from '@pare/contracts';
import { type ReactElement, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFocusContext } from '../../components/FormLayout';
import { TextField } from '../../components/TextField';
import { parseTargetValue } from '../../stores/preset-editing';

interface TargetFieldProps {
  mode: 'mb' | 'mbps';
  value: number;
  onChange: (value: number) => void;
  onValidityChange: (isValid: boolean) => void;
}

export function TargetField({
  mode,
  value,
  onChange,
  onValidityChange,
}: TargetFieldProps): ReactElement {
  const { t } = useTranslation('compressSettings');
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FieldFocusContext);
  // The typed text is shown for as long as `value` is not changed from outside, as by a preset.
  const [draft, setDraft] = useState({ text: String(value), value });
  const text = draft.value === value ? draft.text : String(value);
  const parsed = parseTargetValue(mode, text);
  const error =
    'error' in parsed ? t(`target.errors.${parsed.error}`, TARGET_RANGES[mode]) : undefined;

  useEffect(() => {
    onValidityChange(error === undefined);
    return () => onValidityChange(true);
  }, [error, onValidityChange]);

  // A field that unmounts while it has the focus gets no blur event.
  useEffect(() => () => setFocusedField?.(null), [setFocusedField]);

  function handleChangeText(nextText: string): void {
    const result = parseTargetValue(mode, nextText);
    const nextValue = 'value' in result ? result.value : value;
    setDraft({ text: nextText, value: nextValue });
    onChange(nextValue);
  }

  return (
    <View ref={fieldRef}>
      <TextField
        label={t(`target.fieldLabels.${mode}`)}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={handleChangeText}
        onFocus={() => setFocusedField?.(fieldRef.current)}
        onBlur={() => setFocusedField?.(null)}
      />
    </View>
  );
}
