import { useRef, useState } from "react"
import { compareShallow } from "mobx"

import { changeAddress, createAccountForm, createEmptyForm } from "@core/mail/accountForm"
import { detectProvider, isUnfinishedPresetAddress, type MailProvider } from "@core/mail/providers"
import {
  findAccountErrors,
  normalizeAccount,
  type SmtpAccount,
  type SmtpAccountErrors,
  type SmtpAccountForm,
} from "@core/mail/smtpAccount"
import { type TextFieldProps, VERBATIM_INPUT } from "@/components/base"
import type { TextInputHandle } from "@/components/base/TextInput"

/** In their order on screen. */
const INPUT_NAMES = ["address", "host", "port", "username", "password"] as const
type InputName = (typeof INPUT_NAMES)[number]

export type AccountForm = {
  values: SmtpAccountForm
  /** Empty until a submit has failed, apart from an address that can never send. */
  errors: SmtpAccountErrors
  /** Whose instructions to show. It is "unknown" until the address is usable. */
  guide: MailProvider | "unknown"
  /** Whether the provider is a preset that follows from the address. */
  isPresetDetected: boolean
  hasChanges: boolean
  /** Returns the number of edits so far. It is current in a closure of an earlier render too. */
  getEditCount: () => number
  updateValues: (update: (current: SmtpAccountForm) => SmtpAccountForm) => void
  setAddress: (address: string) => void
  getInputProps: (name: InputName) => Omit<TextFieldProps, "label">
  /** Returns the account, or shows the errors, reveals the first and returns null. */
  submitForm: () => SmtpAccount | null
  markSaved: () => void
}

export function useAccountForm(
  savedAccount: SmtpAccount | null,
  defaultAddress: string,
  revealInput: (input: TextInputHandle) => void
): AccountForm {
  const [savedValues, setSavedValues] = useState(() =>
    savedAccount ? createAccountForm(savedAccount) : createEmptyForm(defaultAddress)
  )
  const [values, setValues] = useState(savedValues)
  const [areErrorsShown, setAreErrorsShown] = useState(false)
  const inputs = useRef(new Map<InputName, TextInputHandle | null>())
  const editCount = useRef(0)
  /** Null unless the latest action was a change of the address. */
  const valuesBeforeAddressEdit = useRef<SmtpAccountForm | null>(null)
  const account = normalizeAccount(values)
  const errors = findAccountErrors(account)
  const immediateErrors = errors.address === "oauthOnly" ? { address: errors.address } : {}
  const isPreset = values.provider !== "other"
  const isAddressUnfinished =
    errors.address !== undefined ||
    (isUnfinishedPresetAddress(values.address) && values.host === "" && !areErrorsShown)

  function updateValues(update: (current: SmtpAccountForm) => SmtpAccountForm): void {
    valuesBeforeAddressEdit.current = null
    editCount.current += 1
    setValues(update)
  }

  /** Every keystroke applies to the values before the edit, so retyping a domain loses nothing. */
  function setAddress(address: string): void {
    valuesBeforeAddressEdit.current ??= values
    editCount.current += 1
    setValues(changeAddress(valuesBeforeAddressEdit.current, address))
  }

  function getInputProps(name: InputName): Omit<TextFieldProps, "label"> {
    return {
      ...VERBATIM_INPUT,
      ref: (input) => void inputs.current.set(name, input),
      value: values[name],
      onChangeText: (text) => updateValues((current) => ({ ...current, [name]: text })),
    }
  }

  function submitForm(): SmtpAccount | null {
    valuesBeforeAddressEdit.current = null
    const invalidName = INPUT_NAMES.find((name) => errors[name])
    setAreErrorsShown(invalidName !== undefined)
    if (invalidName === undefined) return account
    const invalidInput = inputs.current.get(invalidName)
    if (invalidInput) revealInput(invalidInput)
    return null
  }

  return {
    values,
    errors: areErrorsShown ? errors : immediateErrors,
    guide: isPreset || !isAddressUnfinished ? values.provider : "unknown",
    isPresetDetected: isPreset && values.provider === detectProvider(values.address),
    hasChanges: !compareShallow(values, savedValues),
    getEditCount: () => editCount.current,
    updateValues,
    setAddress,
    getInputProps,
    submitForm,
    markSaved: () => setSavedValues(values),
  }
}
