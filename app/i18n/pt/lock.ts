import type { Catalog } from "../Catalog"

export const lock: Catalog["lock"] = {
  drawPrompt: "Desenhe seu gesto",
  wrongGesture: "Não reconhecido. Tente\u00A0de\u00A0novo.",
  enterPin: "Digite o PIN",
  enterRecoveryPin: "Digite o PIN reserva",
  wrongPin: "PIN errado. Tente de novo.",
  usePin: "Usar PIN",
  useRecoveryPin: "Usar PIN reserva",
  drawInstead: "Usar gesto",
  firstLockoutWarning_one: "Mais {{count}} erro e você terá que esperar {{seconds}}\u00A0segundos",
  firstLockoutWarning_many:
    "Mais {{count}} de erros e você terá que esperar {{seconds}}\u00A0segundos",
  firstLockoutWarning_other:
    "Mais {{count}} erros e você terá que esperar {{seconds}}\u00A0segundos",
  nextLockoutWarning_one: "Mais um erro e você terá que esperar {{count}}\u00A0minuto",
  nextLockoutWarning_many: "Mais um erro e você terá que esperar {{count}} de minutos",
  nextLockoutWarning_other: "Mais um erro e você terá que esperar {{count}}\u00A0minutos",
  lockoutTitle: "Muitas tentativas",
  lockoutMessage: "Chamadas e alarmes ainda funcionam.",
  rerecord: {
    title: "Esqueceu seu gesto?",
    message: "Você pode desenhar outro agora.",
    action: "Redesenhar",
  },
  shortcut: { call: "Ligar", alarm: "Alarme" },
}

export const keypad: Catalog["keypad"] = {
  delete: "Apagar dígito",
  submit: "Confirmar",
  digitCount_one: "{{count}} dígito inserido",
  digitCount_many: "{{count}} de dígitos inseridos",
  digitCount_other: "{{count}} dígitos inseridos",
}

export const recoveryPin: Catalog["recoveryPin"] = {
  title: "PIN reserva",
  current: { headline: "Digite seu PIN atual", hint: "Você precisa dele para escolher outro." },
  new: { headline: "Escolha um PIN reserva", hint: "De 4 a 8 dígitos. Ele sempre desbloqueia." },
  confirm: { headline: "Digite de novo", hint: "Se você esquecer, não há como redefinir." },
  weakness: {
    repetition: "É fácil adivinhar dígitos repetidos",
    sequence: "É fácil adivinhar dígitos em sequência",
    keypadPattern: "É fácil adivinhar padrões no teclado",
    date: "É fácil adivinhar anos e datas",
  },
  chooseAnother: "Escolher outro PIN",
  invalidLength: "De 4 a 8 dígitos",
  match: "Os PINs são iguais.",
  mismatch: "Os PINs são diferentes. Comece de novo.",
  saving: "Salvando…",
  saveFailed: "Não foi possível salvar o PIN. Tente de novo.",
  saved: "PIN reserva salvo",
  lockoutMessage: "Você pode tentar de novo quando o tempo acabar.",
}
