import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { CheckIcon } from '@/constants/icons';
import { useDoubleTapCheck } from '@/contexts/DoubleTapContext';
import { MIN_SIGNATURE_LENGTH } from '@/domain/signaturePath';
import type { SignatureRole } from '@/types/report';
import type { SignatureInput } from '@/utils/hooks/useSigning';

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

  const name = enteredName ?? defaultName;
  const hasName = name.trim() !== '';
  const hasStroke = drawing.length >= MIN_SIGNATURE_LENGTH;

  function confirmSignature() {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (!hasName || !hasStroke || isDoubleTap(`sign-${role}`)) return;
    onConfirm({ role, printedName: name.trim(), svgPath: drawing.svgPath });
  }

  function clearSignature() {
    drawing.clear();
    setIsSubmitted(false);
  }

  return (
    <Card title={t(`role.${role}`)}>
      <TextField
        name="printedName"
        value={name}
        onChange={(_name, text) => setEnteredName(text)}
        autoCapitalize="words"
        autoCorrect={false}
        error={isSubmitted && !hasName ? t('signing.nameRequired') : undefined}
      />
      <FieldFrame
        name={`${role}Signature`}
        error={isSubmitted && !hasStroke ? t('signing.strokeRequired') : undefined}
      >
        <SignaturePad drawing={drawing} label={t(`signing.pad.${role}`)} />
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
