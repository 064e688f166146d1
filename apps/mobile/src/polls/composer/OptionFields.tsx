import { limits } from '@hereabouts/contracts';
import { Button, FieldLabel, IconButton, spacing, TextField } from '@hereabouts/design';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { optionField } from './formValues';
import type { PollForm } from './usePollForm';

const { minOptions, maxOptions, optionLength } = limits.poll;

interface OptionFieldsProps extends PropsWithChildren {
  form: PollForm;
}

export function OptionFields({ form, children }: OptionFieldsProps): ReactElement {
  const { t } = useTranslation(['polls', 'common']);
  const { options, problems, change } = form;
  const [addedKey, setAddedKey] = useState<string>();
  const hasRoom = options.length < maxOptions;
  const problemWords = {
    missing: t('composer.optionMissing'),
    repeated: t('composer.optionRepeated'),
    tooLong: t('common:tooLong', { max: optionLength }),
  };

  function add(): void {
    const field = optionField();
    change({ options: [...options, field] });
    setAddedKey(field.key);
  }

  function moveOnFrom(index: number): void {
    const next = options[index + 1];
    if (next) form.focus(next.key);
    else if (hasRoom && options[index]?.text) add();
  }

  return (
    <View style={styles.fields}>
      <FieldLabel
        label={t('composer.options')}
        counter={{ count: options.length, max: maxOptions }}
      />
      {options.map(({ key, text: value }, index) => {
        const number = index + 1;
        const problem = problems[index];
        return (
          <TextField
            key={key}
            ref={form.register(key)}
            hideLabel
            label={t('composer.option', { number })}
            placeholder={t('composer.option', { number })}
            value={value}
            error={problem && problemWords[problem]}
            autoFocus={key === addedKey}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => moveOnFrom(index)}
            onChangeText={text =>
              change({ options: options.map(field => (field.key === key ? { key, text } : field)) })
            }
            trailing={
              options.length > minOptions && (
                <IconButton
                  icon="close"
                  size="small"
                  tone="muted"
                  label={t('composer.remove', { number })}
                  onPress={() => change({ options: options.filter(field => field.key !== key) })}
                />
              )
            }
          />
        );
      })}
      {hasRoom && (
        <Button variant="ghost" size="small" icon="plus" label={t('composer.add')} onPress={add} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
