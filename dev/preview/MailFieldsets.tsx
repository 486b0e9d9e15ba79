import { observer } from "mobx-react-lite"

import { MAIL_FAILURE_KINDS } from "@core/mail/mailFailure"

import { type Device, updateDevice } from "../device"
import { Checkbox } from "./Checkbox"
import { Select } from "./Select"

export const MailFieldsets = observer(function MailFieldsets({ device }: { device: Device }) {
  return (
    <>
      <fieldset>
        <legend>Mail</legend>
        <Select
          label="Failure kind"
          options={MAIL_FAILURE_KINDS}
          value={device.mailFailureKind}
          onChange={(mailFailureKind) => updateDevice(device, { mailFailureKind })}
        />
        <Checkbox
          label="VPN: no internet reported"
          isChecked={device.isInternetUnverified}
          onChange={(isInternetUnverified) => updateDevice(device, { isInternetUnverified })}
        />
      </fieldset>
      <fieldset>
        <legend>Outbox</legend>
        {device.outbox.length === 0 && <p>No e-mail has been sent.</p>}
        {device.outbox.map(({ to, subject, body, attachmentPath }, index) => (
          <article key={index}>
            {attachmentPath && <img alt="Attachment" src={device.files[attachmentPath]} />}
            <details>
              <summary>{subject}</summary>
              <p>{`To ${to}\n\n${body}`}</p>
            </details>
          </article>
        ))}
      </fieldset>
    </>
  )
})
