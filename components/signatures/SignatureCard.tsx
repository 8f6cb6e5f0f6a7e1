import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { DictationInput } from '@/components/form/DictationInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { CheckIcon } from '@/constants/icons';
import { TEXT_LIMITS } from '@/constants/limits';
import { useDoubleTapCheck } from '@/contexts/DoubleTapContext';
import { MIN_SIGNATURE_LENGTH } from '@/domain/signaturePath';
import type { SignatureRole } from '@/types/report';
import type { SignatureInput } from '@/utils/hooks/useSigning';
import { countCharacters, removeDictationPlaceholders } from '@/utils/text';

import { SignaturePad } from './SignaturePad';
import { useSignatureDrawing } from './useSignatureDrawing';

interface SignatureCardProps {
  role: SignatureRole;
  defaultName: string;
  isSaving: boolean;
  onConfirm(signature: SignatureInput): void;
}

export function SignatureCard({ role, defaultName, isSaving, onConfirm }: SignatureCardProps) {
  const { t } = useTranslation();
  const isDoubleTap = useDoubleTapCheck();
  const drawing = useSignatureDrawing(role);
  const [enteredName, setEnteredName] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const nameText = enteredName ?? defaultName;
  const printedName = removeDictationPlaceholders(nameText).trim();
  const excessCount = countCharacters(printedName) - TEXT_LIMITS.line;
  const hasStroke = drawing.length >= MIN_SIGNATURE_LENGTH;

  function getNameError() {
    if (excessCount > 0) return t('limit.text', { limit: TEXT_LIMITS.line, count: excessCount });
    return isSubmitted && printedName === '' ? t('signing.nameRequired') : undefined;
  }

  function confirmSignature() {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (printedName === '' || excessCount > 0 || !hasStroke || isDoubleTap(`sign-${role}`)) return;
    onConfirm({ role, printedName, svgPath: drawing.svgPath });
  }

  function clearSignature() {
    drawing.clear();
    setIsSubmitted(false);
  }

  return (
    <Card title={t(`role.${role}`)}>
      <DictationInput
        name="printedName"
        label={t('field.printedName')}
        text={nameText}
        onChangeText={setEnteredName}
        autoCapitalize="words"
        autoCorrect={false}
        error={getNameError()}
      />
      <FieldFrame
        name={`${role}Signature`}
        error={isSubmitted && !hasStroke ? t('signing.strokeRequired') : undefined}
      >
        <SignaturePad
          drawing={drawing}
          hasError={isSubmitted && !hasStroke}
          label={t(`signing.pad.${role}`)}
        />
      </FieldFrame>
      <ButtonRow>
        <Button variant="secondary" label={t('common.clear')} onPress={clearSignature} />
        <Button
          icon={CheckIcon}
          label={t('common.confirm')}
          isDisabled={isSaving}
          onPress={confirmSignature}
        />
      </ButtonRow>
    </Card>
  );
}
