import { zodResolver } from "@hookform/resolvers/zod";
import { getUserMessage } from "@joinery/core/common/UserError";
import { UnlockRequiredError } from "@joinery/core/projects/UnlockRequiredError";
import { codeRequestSchema, verifyRequestSchema } from "@joinery/shared/authPayloads";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Text } from "@/components/Text";
import { VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { runAction } from "@/lib/runAction";
import { showToast } from "@/lib/toastStore";

interface EmailFormProps {
  initialEmail: string;
  /** A rejection becomes the field's error. */
  onSubmit(email: string): Promise<void>;
  /** Opens the code form without sending another code. */
  onSkipSending(email: string): void;
}

export function EmailForm({ initialEmail, onSubmit, onSkipSending }: EmailFormProps): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    onSubmit(email).catch((error) => setError("email", { message: getUserMessage(error) })),
  );
  return (
    <>
      <Text tone="secondary">
        Sign in with the same address on your phone and tablet to keep your projects in sync. We'll
        email you a six-digit code, so there's no password.
      </Text>
      <FormField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="email"
        label="Email address"
        autoFocus
        autoComplete="email"
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => !formState.isSubmitting && submitForm()}
      />
      <Button label="Send code" isBusy={formState.isSubmitting} onPress={submitForm} />
      <Button
        variant="text"
        label="I already have a code"
        onPress={handleSubmit(({ email }) => onSkipSending(email))}
      />
    </>
  );
}

const codeFormSchema = verifyRequestSchema.pick({ code: true });

interface CodeFormProps {
  /** The address that the code was sent to. */
  email: string;
  /** A rejection of either callback becomes the field's error. */
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
}

/** Asks for an emailed code, and submits it as soon as it is complete. */
export function CodeForm({ email, onSubmit, onResend }: CodeFormProps): ReactNode {
  const { control, handleSubmit, setValue, setError, clearErrors, reset, formState } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: "" },
  });
  const showError = (error: unknown): void => setError("code", { message: getUserMessage(error) });
  const submitCode = handleSubmit(({ code }) =>
    onSubmit(code).catch((error) => {
      // The app can lock while the user reads the email. `runAction` submits again after the unlock.
      if (error instanceof UnlockRequiredError) throw error;
      showError(error);
    }),
  );
  const submitForm = (): Promise<void> => runAction(submitCode);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => {
      reset();
      showToast({ message: "New code sent" });
    },
    onError: showError,
  });

  function changeCode(text: string): void {
    // A pasted code can contain spaces, and a CJK keyboard types full-width digits.
    const code = text.normalize("NFKC").replace(/\D/g, "");
    setValue("code", code);
    clearErrors();
    if (!formState.isSubmitting && codeFormSchema.safeParse({ code }).success) void submitForm();
  }

  return (
    <>
      <Text tone="secondary">
        Enter the code sent to <Text variant="bodyMedium">{email}</Text>. It works for 10 minutes.
      </Text>
      <FormField
        control={control}
        name="code"
        label="Six-digit code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={{ fontFamily: "JetBrainsMono-Regular", fontSize: 22, letterSpacing: 6 }}
        onChangeText={changeCode}
      />
      <Button label="Continue" isBusy={formState.isSubmitting} onPress={submitForm} />
      <Button
        variant="secondary"
        label="Send a new code"
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}
