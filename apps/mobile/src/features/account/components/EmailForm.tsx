import { zodResolver } from "@hookform/resolvers/zod";
import { getUserMessage } from "@joinery/core/common/UserError";
import { codeRequestSchema } from "@joinery/shared/authPayloads";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Text } from "@/components/Text";
import { VERBATIM_INPUT_PROPS } from "@/components/TextField";

interface EmailFormProps {
  initialEmail: string;
  /** A rejection becomes the field's error. */
  onSubmit(email: string): Promise<void>;
}

export function EmailForm({ initialEmail, onSubmit }: EmailFormProps): ReactNode {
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
    </>
  );
}
