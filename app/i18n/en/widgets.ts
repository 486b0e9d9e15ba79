export const widgets = {
  title: "On the lock screen",
  personalTitle: "Anyone holding your phone sees these",
  personalNote:
    "Paraph shows notifications and never stores or sends them. Secret ones stay hidden, and none opens until you unlock.",
  status: {
    label: "Battery and next alarm",
    battery: { discharging: "{{level}}%", charging: "{{level}}% · Charging", charged: "Charged" },
    batteryLabel: {
      discharging: "Battery {{level}}%",
      charging: "Battery {{level}}%, charging",
      charged: "Battery charged",
    },
    alarm: { time: "{{time}}", weekdayAndTime: "{{weekday}} {{time}}" },
    alarmLabel: "Next alarm {{time}}",
  },
  torch: {
    label: "Torch",
    description: "Press and hold",
    holdToTurnOn: "Hold for the torch",
    holdToTurnOff: "Hold to turn it off",
    failed: "The torch isn’t available",
  },
  message: {
    label: "Message",
    title: "Lock screen message",
    hint: "Anyone can read it. Leave it empty for no message.",
    placeholder: "If found, call…",
  },
  music: {
    label: "Music controls",
    command: { play: "Play", pause: "Pause", previous: "Previous track", next: "Next track" },
    failed: "The player didn’t respond",
  },
  notifications: {
    label: "Notifications",
    mode: { off: "Off", icons: "Icons", text: "With text" },
    description: {
      off: "None are shown",
      icons: "Which apps, and how many",
      text: "Names and messages, even sign-in codes",
    },
    newCount_one: "1 new",
    newCount_other: "{{count}} new",
    moreCount_one: "1 more",
    moreCount_other: "{{count}} more",
    shortCount: { new: "{{count}}", more: "+{{count}}" },
    unknownApp: "Notification",
    hiddenText: "Unlock to read",
    unlockToOpen: "Unlock to open it",
  },
}
