import { useState, type ReactElement } from 'react';
import { Button, type ButtonKind } from './Button';
import { Field } from './Field';
import type { Glyph } from './Icon';
import { openOverlay } from './Overlay';
import { Row } from './Row';
import { Inset } from './Section';
import { Text } from './Text';
import { attempt } from './Toast';

export interface SheetAction {
  label: string;
  icon: Glyph;
  isDestructive?: boolean;
  run(): unknown;
}

export function showActions(sheet: {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}): void {
  void openOverlay({
    ...sheet,
    render: (close) =>
      sheet.actions.map(({ label, icon, isDestructive, run }, index) => (
        <Row
          key={index}
          title={label}
          icon={icon}
          lines={2}
          tone={isDestructive ? 'danger' : undefined}
          onPress={() => {
            close();
            attempt(run);
          }}
        />
      )),
  });
}

interface Question<Answer> {
  title: string;
  message?: string;
  answers: readonly { label: string; value: Answer; kind?: ButtonKind }[];
  cancelLabel?: string;
}

/** Resolves with the chosen answer, or undefined for Cancel. */
export function ask<const Answer>({
  title,
  message,
  answers,
  cancelLabel = 'Cancel',
}: Question<Answer>): Promise<Answer | undefined> {
  return openOverlay<Answer>({
    title,
    kind: 'dialog',
    render: (close) => (
      <Inset>
        {message ? <Text tone="muted">{message}</Text> : null}
        {answers.map(({ label, value, kind }) => (
          <Button key={label} label={label} kind={kind} onPress={() => close(value)} />
        ))}
        <Button label={cancelLabel} kind="plain" onPress={() => close()} />
      </Inset>
    ),
  });
}

interface TextQuestion {
  title: string;
  label: string;
  confirmLabel: string;
  initial?: string;
  inputMode?: 'text' | 'numeric';
  /** What is wrong with the trimmed text, or null. */
  check?(text: string): string | null;
}

/** Resolves with the trimmed text, or undefined for Cancel. */
export function askForText(question: TextQuestion): Promise<string | undefined> {
  return openOverlay<string>({
    title: question.title,
    kind: 'dialog',
    closesOnScrim: false,
    render: (close) => <TextForm {...question} close={close} />,
  });
}

function TextForm({
  label,
  confirmLabel,
  initial = '',
  inputMode,
  check,
  close,
}: TextQuestion & { close(text?: string): void }): ReactElement {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  function submit(): void {
    const problem = check?.(text.trim()) ?? null;
    setError(problem);
    if (!problem) close(text.trim());
  }
  return (
    <Inset>
      <Field
        label={label}
        value={text}
        error={error}
        inputMode={inputMode}
        autoFocus
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label={confirmLabel} kind="primary" onPress={submit} />
      <Button label="Cancel" kind="plain" onPress={() => close()} />
    </Inset>
  );
}
