/** `$t(key)` inserts a control's own label, so that a step always names it correctly. */
export const help = {
  title: "Help",
  topicsTitle: "What to do",
  aboutTitle: "About Paraph",
  version: "Version",
  openIntruderTab: "Open the Intruder tab",
  forgottenGesture: {
    title: "I forgot my gesture",
    summary: "Your recovery PIN opens the lock, whichever unlock method you use.",
    step1:
      "On the lock screen, tap “$t(lock.useRecoveryPin)”. If you see a countdown, wait for it first.",
    step2: "Enter your recovery PIN and tap the arrow.",
    step3: "Open “$t(gestures.title)” on the Lock tab. It has a picture of each gesture.",
    step4: "To replace one, open its options and choose “$t(gestures.reRecord)”.",
    action: "Show my gestures",
    noPin: {
      title: "If you forgot the PIN too",
      step1:
        "Try your time PIN or fingerprint, if you use one. If it works, share any intruder records that you want to keep.",
      step2:
        "If you can’t unlock, start the phone in safe mode, where Paraph doesn’t run. On most phones, restart and hold Volume down once the logo appears.",
      step3:
        "In Android’s settings, open Apps and uninstall Paraph. This deletes its gestures, settings and intruder records.",
      step4: "Restart the phone, install Paraph again and choose a new PIN.",
      note: "Nobody can reset a recovery PIN. Android’s own lock still applies in safe mode, and your other apps keep their data.",
    },
  },
  missingPhone: {
    title: "My phone is missing",
    summary:
      "Read this while you still have your phone. Paraph can’t track or erase it, but Android’s Find Hub can.",
    before: {
      title: "Do this today",
      step1:
        "On the Intruder tab, set up e-mail alerts to an inbox that you can open without this phone.",
      step2: "Turn on “$t(intruder.addLocation)” there too.",
      step3: "Set Android’s own screen lock. Only that encrypts the phone.",
      step4: "Check that Find Hub lists this phone, and that you can sign in to Google without it.",
      link: "Open Find Hub",
    },
    after: {
      title: "If it goes missing",
      step1: "On another device, go to {{address}} to ring, locate or lock the phone.",
      step2:
        "Check your inbox. An alert comes only if someone makes wrong attempts and the phone is online.",
      step3: "If it was stolen, give the alerts to the police. Don’t go after it yourself.",
      step4:
        "If you can’t get it back, erase it, have its SIM blocked and change your e-mail password. Each can stop further alerts.",
    },
  },
  missingLock: {
    title: "The lock didn’t appear",
    link: "Lock not appearing?",
    summary: "Usually Android has stopped Paraph to save battery, or a permission is off.",
    step1:
      "On the Lock tab, check that “$t(home.lockEnabled)” is on. It turns off when Paraph loses a permission that the lock needs.",
    step2:
      "Check “$t(lockOptions.delay.label)”. Within that time, the screen comes back on without the lock.",
    step3: "Open “$t(protection.title)” and fix everything that it lists.",
    step4: "Go to your home screen, then turn the screen off and on to test the lock.",
    action: "Open Protection check",
    restart: {
      title: "After a restart",
      text: "There is no lock for the first seconds, until Android starts Paraph. In safe mode there is none at all.",
    },
    forceStop: {
      title: "After a force stop",
      text: "Paraph stays closed until you open it, and you may have to turn accessibility on again.",
    },
    advancedProtection: {
      title: "Advanced Protection",
      text: "From Android 17, it switches off Paraph’s accessibility service, and the lock with it.",
    },
  },
  missingAlerts: {
    title: "Alerts don’t arrive",
    link: "Alerts not arriving?",
    summary: "The top of the Intruder tab says whether e-mail is working, and if not, why.",
    step1:
      "On the Intruder tab, check that “$t(intruder.takePhoto)” and “$t(mail.enable)” are both on.",
    step2: "Check the address under “$t(mail.recipient)”, then tap “$t(mail.sendTest)”.",
    step3:
      "If the test fails, use the button at the top of the tab. Most providers need an app password, not your usual one.",
    step4: "If the test is sent but doesn’t arrive, look in your spam folder.",
    threshold: {
      title: "When an alert is sent",
      text_one: "After {{count}} wrong attempt. Wrong fingerprints don’t count.",
      text_other: "After {{count}} wrong attempts in a row. Wrong fingerprints don’t count.",
    },
    retries: {
      title: "Unsent alerts are kept",
      text: "They wait while the phone is offline. If the server fails, Paraph keeps trying for about five hours. A successful test sends them all.",
    },
  },
  travel: {
    title: "Travelling with a time PIN",
    summary: "Your PIN follows the phone’s time into each time zone. There is nothing to set.",
    step1:
      "Read the time on the lock screen, not on your watch. The phone can change zone as soon as it finds a network.",
    step2: "Use your usual pattern on that time. $t(timePin.note)",
    step3: "If it is refused, tap “$t(lock.useRecoveryPin)”. That PIN is the same everywhere.",
    action: "Open Time PIN",
    hourFormat: {
      title: "12 or 24 hours",
      text: "Your PIN keeps the form that you saved, whatever the phone’s language or clock format. The clock can show 9:35 while your PIN uses 21:35.",
    },
    daylightSaving: {
      title: "When the clocks change",
      text: "Your PIN changes with them, at the same moment as the lock screen’s clock.",
    },
  },
  uninstall: {
    title: "Removing Paraph",
    summary: "Paraph uninstalls like any other app. There is no account to close.",
    step1:
      "Share any intruder records that you want to keep. Uninstalling deletes all of Paraph’s data for good.",
    step2: "Set Android’s own screen lock, so that the phone stays protected.",
    step3: "Open Paraph’s app info and tap “Uninstall”.",
    step4: "If you made an app password for alerts, delete it in your e-mail account.",
    pause: {
      title: "Only need a break?",
      text: "Turn off “$t(home.lockEnabled)” on the Lock tab instead. Everything is kept.",
    },
  },
}

export const licenses = {
  title: "Licences",
  textTitle: "Licence",
  footnote: "Paraph is built on these open-source projects. Thank you to their authors.",
  category: {
    design: "Fonts and icons",
    android: "Android libraries",
    javaScript: "JavaScript packages",
  },
}
