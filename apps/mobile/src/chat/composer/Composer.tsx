import { limits } from '@hereabouts/contracts';
import {
  IconButton,
  spacing,
  TapGuard,
  Text,
  textDirection,
  touchTarget,
  typography,
  useTheme,
  type TextFieldRef,
} from '@hereabouts/design';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { EditBar } from '../editing/EditBar';
import { MentionPicker } from '../mentions/MentionPicker';
import { DraftPhotos } from '../photos/DraftPhotos';
import { Slot } from '../Slot';
import { ComposerMenu } from './ComposerMenu';
import { measure, useDraft, type ComposerProps } from './composerModel';
import { FloodWait } from './FloodWait';
import { raiseKeyboard } from './raiseKeyboard';
import { ReplyBar } from './ReplyBar';

const MAX_LENGTH = limits.message.length;
const COUNTED_FROM = 0.9 * MAX_LENGTH;
const MOST_LINES = 5;

export function Composer(slot: ComposerProps): ReactElement {
  const { composer } = slot;
  const { t } = useTranslation(['chat', 'everyday']);
  const { colors, scheme } = useTheme();
  const field = useRef<TextFieldRef>(null);
  const [focused, setFocused] = useState(false);
  const [savedEdits, setSavedEdits] = useState(0);
  const text = useDraft(composer, draft => draft.text);
  const isCaption = useDraft(composer, composer.isCaption);
  const { length, sendable } = measure(text, isCaption);
  const editedSeq = useDraft(composer, composer.getEditedSeq);
  const tooLong = length > MAX_LENGTH;
  const outline = focused ? colors.accent : colors.line;

  useEffect(() => composer.focusWanted.subscribe(() => raiseKeyboard(field.current)), [composer]);

  function send(): void {
    if (editedSeq) setSavedEdits(savedEdits + 1);
    composer.send();
    composer.focus();
  }

  return (
    <View style={styles.composer}>
      <MentionPicker {...slot} />
      <FloodWait {...slot} />
      {editedSeq ? <EditBar {...slot} seq={editedSeq} /> : <ReplyBar {...slot} />}
      <DraftPhotos {...slot} />
      {length >= COUNTED_FROM && (
        <Text tabular variant="meta" align="right" tone={tooLong ? 'danger' : 'muted'}>
          {t(tooLong ? 'composer.tooLong' : 'composer.count', { length, max: MAX_LENGTH })}
        </Text>
      )}
      <View style={styles.line}>
        {!editedSeq && <ComposerMenu {...slot} />}
        <View
          style={[
            styles.box,
            { backgroundColor: colors.surface, borderColor: tooLong ? colors.danger : outline },
          ]}
        >
          <TextInput
            ref={field}
            multiline
            aria-label={t('composer.label')}
            placeholder={t(isCaption ? 'composer.caption' : 'composer.label')}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            value={text}
            onChangeText={composer.type}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.field, { color: colors.text, writingDirection: textDirection(text) }]}
          />
          <View style={styles.buttons}>
            {!editedSeq && <Slot name="ComposerButton" {...slot} />}
          </View>
        </View>
        <IconButton
          variant="filled"
          icon={editedSeq ? 'check' : 'arrow-up'}
          tone={sendable ? 'accent' : undefined}
          label={t(editedSeq ? 'everyday:edit.save' : 'composer.send')}
          disabled={!sendable}
          onPress={send}
        />
      </View>
      {/* Saving puts the draft's Send under the finger. */}
      {savedEdits > 0 && <TapGuard key={savedEdits} />}
    </View>
  );
}

const FIELD_PADDING = (touchTarget - typography.body.lineHeight) / 2 - 1;

const styles = StyleSheet.create({
  composer: { gap: 6, paddingHorizontal: spacing.md, paddingTop: 6, paddingBottom: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderRadius: touchTarget / 2,
  },
  field: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    maxHeight: MOST_LINES * typography.body.lineHeight + 2 * FIELD_PADDING,
    paddingStart: 14,
    paddingEnd: spacing.sm,
    paddingTop: FIELD_PADDING,
    paddingBottom: FIELD_PADDING,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Over the border, so that a full-size button makes the box no taller.
  buttons: { flexDirection: 'row', margin: -1 },
});
