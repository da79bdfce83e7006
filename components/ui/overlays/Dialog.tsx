import type { ReactElement } from 'react';
import { create } from 'zustand';

import { useTranslation } from '@/hooks/useTranslation';

import { Button, type ButtonVariant } from '../controls/Button';
import type { IconName } from '../base/Icon';
import { Row } from '../controls/Row';
import type { Option } from '../fields/Select';
import { Sheet } from './Sheet';
import { Text } from '../base/Text';
import { hideToast } from './Toast';

export interface Choice<T> extends Option<T> {
  detail?: string;
  icon?: IconName;
  /** Draws it as a button. Without one it is a line in a list. */
  variant?: ButtonVariant;
}

interface Question<T> {
  title: string;
  message?: string;
  options: readonly Choice<T>[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question<unknown> {
  id: number;
  answer: (value: unknown) => void;
}

const useQuestions = create<OpenQuestion[]>(() => []);
let lastId = 0;

/** Asks the user to pick one option. Resolves to null when they cancel. */
export function choose<const T>(question: Question<T>): Promise<T | null> {
  // The last action's toast would read as part of this question.
  hideToast();
  return new Promise((resolve) => {
    const id = ++lastId;
    const answer = (value: unknown): void => {
      useQuestions.setState((open) => open.filter((each) => each.id !== id), true);
      resolve(value as T | null);
    };
    useQuestions.setState((open) => [...open, { ...question, id, answer }], true);
  });
}

interface Confirmation extends Omit<Question<true>, 'options'> {
  confirmLabel: string;
  destructive?: boolean;
}

export async function confirm({ confirmLabel, destructive, ...question }: Confirmation): Promise<boolean> {
  const variant = destructive ? 'destructive' : 'primary';
  return (await choose({ ...question, options: [{ value: true, label: confirmLabel, variant }] })) ?? false;
}

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useQuestions((open) => open.at(0));
  if (!question) return null;
  const cancel = (): void => question.answer(null);
  return (
    <Sheet key={question.id} title={question.title} onClose={cancel}>
      {question.message ? <Text secondary>{question.message}</Text> : null}
      {question.options.map(({ value, variant, detail, ...option }, index) =>
        variant ? (
          <Button key={index} {...option} variant={variant} onPress={() => question.answer(value)} />
        ) : (
          <Row key={index} {...option} detail={detail} onPress={() => question.answer(value)} />
        ),
      )}
      <Button variant="plain" label={question.cancelLabel ?? t('common.cancel')} onPress={cancel} />
    </Sheet>
  );
}
