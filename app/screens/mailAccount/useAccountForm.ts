import { useState } from "react"
import { compareShallow } from "mobx"

import { DEFAULT_PORTS, detectProvider } from "@core/mail/providers"
import {
  findAccountErrors,
  normalizeAccount,
  type SmtpAccount,
  type SmtpAccountErrors,
  type SmtpAccountForm,
} from "@core/mail/smtpAccount"

export type AccountForm = {
  values: SmtpAccountForm
  /** Empty until the first submit, apart from an address that can never send. */
  errors: SmtpAccountErrors
  hasChanges: boolean
  /** Whether the form was submitted and still has errors. */
  hasValidationErrors: boolean
  updateValues: (changes: Partial<SmtpAccountForm>) => void
  /** Also follows the address with its provider, unless the owner chose another one. */
  updateAddress: (address: string) => void
  /** Returns the account, or null when there are errors to show. */
  submitForm: () => SmtpAccount | null
}

const EMPTY_VALUES: SmtpAccountForm = {
  provider: "other",
  address: "",
  password: "",
  username: "",
  host: "",
  port: String(DEFAULT_PORTS.tls),
  security: "tls",
}

export function useAccountForm(savedAccount: SmtpAccount | null): AccountForm {
  const [initialValues] = useState(() => createValues(savedAccount))
  const [values, setValues] = useState(initialValues)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const account = normalizeAccount(values)
  const errors = findAccountErrors(account)
  const isValid = Object.keys(errors).length === 0
  const immediateErrors = errors.address === "oauthOnly" ? { address: errors.address } : {}

  function updateValues(changes: Partial<SmtpAccountForm>): void {
    setValues((current) => ({ ...current, ...changes }))
  }

  function updateAddress(address: string): void {
    const isProviderDetected = values.provider === detectProvider(values.address)
    updateValues({
      address,
      provider: isProviderDetected ? detectProvider(address) : values.provider,
    })
  }

  function submitForm(): SmtpAccount | null {
    setHasSubmitted(true)
    return isValid ? account : null
  }

  return {
    values,
    errors: hasSubmitted ? errors : immediateErrors,
    hasChanges: !compareShallow(values, initialValues),
    hasValidationErrors: hasSubmitted && !isValid,
    updateValues,
    updateAddress,
    submitForm,
  }
}

function createValues(account: SmtpAccount | null): SmtpAccountForm {
  if (!account) return EMPTY_VALUES
  const username = account.username === account.address ? "" : account.username
  return { ...account, username, port: String(account.port) }
}
