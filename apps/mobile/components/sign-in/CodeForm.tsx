import { CODE_LENGTH, codeCheckSchema, type CodeSent } from '@insights/domain/schemas/contact';
import type { ReactNode } from 'react';
import OtpInput from 'react-native-otp-textinput';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useColours } from '@/hooks/useColours';
import { useForm } from '@/hooks/useForm';
import { fieldError, validateWith } from '@/lib/forms';
import { toast } from '@/lib/toast';

const CODE_BOX = {
  flex: 1,
  height: 56,
  margin: 0,
  borderWidth: 1,
  borderBottomWidth: 1,
  borderRadius: 12,
  fontSize: 24,
  letterSpacing: 10,
};

interface CodeFormProps extends CodeSent {
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<unknown>;
}

export function CodeForm({ sentBy, onSubmit, onResend }: CodeFormProps): ReactNode {
  const colours = useColours();
  const form = useForm({
    initialValues: { code: '' },
    validate: validateWith(codeCheckSchema.pick({ code: true })),
    submit: ({ code }) => onSubmit(code),
  });
  const take = async (code: string): Promise<void> => {
    await form.setFieldValue('code', code, false);
    if (code.length === CODE_LENGTH) await form.submitForm();
  };
  const codeBox = { ...CODE_BOX, color: colours.ink };
  return (
    <>
      {sentBy === 'terminal' && (
        <Notice
          icon="terminal"
          message="This server sends no mail or texts. The code is printed in the terminal where it runs."
        />
      )}
      <FieldFrame label="Six-digit code" error={fieldError(form, 'code') ?? form.status}>
        {/* One wide cell, since pasting and the phone's own autofill put in all six digits at once. */}
        <OtpInput
          autoFocus
          aria-label="Six-digit code"
          inputCount={1}
          inputCellLength={CODE_LENGTH}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          tintColor={colours.brandInk}
          offTintColor={colours.fieldLine}
          textInputStyle={codeBox}
          handleTextChange={(code) => void take(code)}
        />
      </FieldFrame>
      <Button size="large" label="Verify" busy={form.isSubmitting} onPress={form.submitForm} />
      <Button
        look="plain"
        label="Send a new code"
        onPress={() => onResend().then(() => toast.done('A new code is on its way.'), toast.failure)}
      />
    </>
  );
}
