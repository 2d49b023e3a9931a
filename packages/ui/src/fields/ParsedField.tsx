import type { Parsed } from '@pace/core/time/parsed';
import { useState, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { Row, Stack } from '../components/Layout';
import { TextField, type TextFieldProps } from '../components/TextField';

/** The form keeps the text exactly as it was typed, and reads it with the field's own parser. */
export interface FieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Set once the form has been sent, so that an empty or half-typed field says what is wrong. */
  submitted?: boolean;
}

interface ParsedFieldProps extends FieldProps {
  parse(text: string): Parsed<unknown>;
  /** Whether no more typing could mend the text, so that its error need not wait. */
  isFullyTyped?(text: string): boolean;
}

const MAX_TYPED_LENGTH = 40;

export function ParsedField({
  parse,
  isFullyTyped,
  submitted,
  error,
  onFocus,
  onBlur,
  ...input
}: ParsedFieldProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const parsed = parse(input.value);
  const suggestions = parsed.ok ? [] : parsed.suggestions;
  const isSettled = isTyping ? isFullyTyped?.(input.value) : input.value.trim() !== '';
  const showsFailure = !parsed.ok && (submitted || isSettled || suggestions.length > 0);
  return (
    <Stack gap="sm">
      <TextField
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_TYPED_LENGTH}
        {...input}
        error={showsFailure ? parsed.message : error}
        onFocus={(event) => {
          setIsTyping(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsTyping(false);
          onBlur?.(event);
        }}
      />
      <Suggestions texts={suggestions} onPick={input.onChangeText} testID={input.testID} />
    </Stack>
  );
}

interface SuggestionsProps {
  texts: string[];
  onPick(text: string): void;
  /** Each button gets `<testID>.suggestion`. */
  testID?: string;
}

export function Suggestions({ texts, onPick, testID }: SuggestionsProps): ReactElement | null {
  if (texts.length === 0) return null;
  return (
    <Row wrap>
      {texts.map((text) => (
        <Button
          key={text}
          label={`Use ${text}`}
          onPress={() => onPick(text)}
          testID={testID && `${testID}.suggestion`}
        />
      ))}
    </Row>
  );
}
