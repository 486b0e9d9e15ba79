import type { Catalog } from "../Catalog"

export const common: Catalog["common"] = {
  appName: "Paraph",
  back: "Voltar",
  cancel: "Cancelar",
  clear: "Limpar",
  close: "Fechar",
  continue: "Continuar",
  delete: "Excluir",
  dismiss: "Dispensar",
  loading: "Carregando",
  notNow: "Agora não",
  notSet: "Não definido",
  save: "Salvar",
  tryAgain: "Tentar de novo",
  today: "Hoje",
  yesterday: "Ontem",
  dayAndTime: "{{day}}, {{time}}",
  listSeparator: ", ",
  increase: "{{label}}: aumentar",
  decrease: "{{label}}: diminuir",
  tooLong: "Use no máximo {{max}} caracteres.",
  discardTitle: "Descartar alterações?",
  discardMessage: "O que você fez nesta tela não foi salvo.",
  discardTextMessage: "O que você digitou não foi salvo.",
  discard: "Descartar",
  linkFailed: "Nenhum app deste celular consegue abrir esse link.",
  crashTitle: "Não foi possível abrir o Paraph",
  crashMessage:
    "Suas configurações estão a salvo e seu PIN reserva continua funcionando. Reinicie o celular e tente de novo.",
}

export const storage: Catalog["storage"] = {
  writeFailedTitle: "Alterações não salvas",
  writeFailedMessage: "O celular pode estar sem espaço.",
  writeFailedToast: "Não foi possível salvar essa alteração. O celular pode estar sem espaço.",
  unreadableTitle: "Não foi possível ler alguns dados",
  quarantined: "A cópia ilegível foi guardada à parte.\nConfira: {{names}}",
  protected: "Nada foi perdido. Reinicie o celular para tentar de novo.\nFalha ao abrir: {{names}}",
  newerFormatTitle: "Atualize o Paraph",
  newerFormat:
    "Uma versão mais recente salvou parte dos seus dados. Nada foi perdido: atualize o Paraph para voltar a usá-los.\nFalha ao abrir: {{names}}",
  kind: {
    settings: "Configurações de bloqueio",
    timePin: "PIN horário",
    attempts: "Número de tentativas erradas",
    appearance: "Configurações de aparência",
    widgets: "Conteúdo da tela de bloqueio",
    intruderSettings: "Configurações de intrusos",
    capture: "Último registro de intruso",
    gesture: "Gestos",
    gestureIndex: "Gestos",
    intruderEvent: "Histórico de intrusos",
    intruderNotice: "Histórico de intrusos",
    wrongDrawings: "Histórico de intrusos",
    cameraStatus: "Configurações de intrusos",
  },
}

export const ads: Catalog["ads"] = {
  label: "Anúncio",
  signature: { headline: "Assine para desbloquear", action: "Adicionar assinatura" },
  timePin: { headline: "Um PIN novo a cada minuto", action: "Testar o PIN horário" },
  wallpaper: { headline: "Sua tela de cara nova", action: "Trocar papel de parede" },
  gestures: { headline: "Um gesto para cada mão", action: "Adicionar outro gesto" },
}
