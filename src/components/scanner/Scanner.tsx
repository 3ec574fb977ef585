import Keyboard from 'lucide-react-native/icons/keyboard';
import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { SHORT_TEXT_LENGTH } from '../../domain/validation';
import { getErrorText } from '../errors';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { Viewfinder } from './Viewfinder';

export interface ScannerProps extends PropsWithChildren {
  /** Gets scanned and typed codes. No other is taken while a returned promise is pending. */
  onScan(code: string): unknown;
  /** Says what to point the camera at. */
  hint?: string;
}

/**
 * The scrolling body of a screen or a tall sheet: the viewfinder, then `children` (the result of
 * the last scan), then manual entry. It shows the error if `onScan` rejects.
 */
export function Scanner({ onScan, hint, children }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [typedCode, setTypedCode] = useState('');
  const [isCodeMissing, setIsCodeMissing] = useState(false);
  const [errorText, setErrorText] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  // State changes on the next render, which is too late for the next camera frame.
  const isBusyRef = useRef(false);

  async function submitCode(code: string): Promise<void> {
    if (isBusyRef.current || code === '') {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    setErrorText(undefined);
    try {
      await onScan(code);
      setTypedCode(text => (text.trim() === code ? '' : text));
    } catch (error) {
      setErrorText(getErrorText(t, error));
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  function submitTypedCode(): Promise<void> {
    const code = typedCode.trim();
    setIsCodeMissing(code === '');
    return submitCode(code);
  }

  return (
    <ScrollContent ref={scrollRef}>
      <Viewfinder
        hint={hint ?? t('scanner.hint')}
        isBusy={isBusy}
        onScan={code => submitCode(code.trim())}
      />
      {errorText ? <Notice tone="danger" text={errorText} /> : children}
      <TextField
        label={t('scanner.typeCode')}
        icon={Keyboard}
        value={typedCode}
        error={isCodeMissing ? t('validation.required') : undefined}
        onChangeText={text => {
          setTypedCode(text);
          setIsCodeMissing(false);
        }}
        onFocus={() => scrollRef.current?.scrollToEnd()}
        onSubmitEditing={submitTypedCode}
        maxLength={SHORT_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        trailing={
          <Button
            variant="link"
            label={t('scanner.useCode')}
            onPress={submitTypedCode}
          />
        }
      />
    </ScrollContent>
  );
}
