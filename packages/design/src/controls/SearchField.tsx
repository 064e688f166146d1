import type { ReactElement } from 'react';
import { Icon } from '../text/Icon';
import { pinnedTextScale } from '../tokens/typography';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  clearLabel: string;
}

export function SearchField({ clearLabel, ...field }: SearchFieldProps): ReactElement {
  return (
    <TextField
      pill
      hideLabel
      placeholder={field.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={pinnedTextScale}
      leading={<Icon name="magnify" tone="muted" />}
      trailing={
        field.value !== '' && (
          <IconButton
            icon="close-circle"
            size="small"
            tone="muted"
            label={clearLabel}
            onPress={() => field.onChangeText('')}
          />
        )
      }
      {...field}
    />
  );
}
