import type { Catalog } from "../Catalog"

export const onboarding: Catalog["onboarding"] = {
  tagline: "Desenhe para desbloquear. Veja quem tentou.\nSem conta, sem rastreamento.",
  start: "Começar",
  progress: "{{step}} de {{stepCount}}",
  maker: { headline: "Mantenha o bloqueio ativo no seu {{maker}}" },
  recoveryPin: {
    savedTitle: "Seu PIN reserva está definido",
    savedMessage: "Ele desbloqueia seu celular quando nada mais funciona.",
    change: "Alterar PIN",
  },
  gesture: {
    headline: "Escolha seu gesto",
    useTimePin: "PIN horário",
    savedTitle: "Seu gesto está salvo",
    savedMessage: "Você pode adicionar outros depois.",
  },
  enableLock: {
    missingPermissionHeadline: "Quase pronto",
    fingerprintHint: "Também desbloqueia o Android",
    gesture: {
      headline: "Tudo pronto",
      message: "O celular vai pedir seu gesto sempre que a tela ligar.",
    },
    timePin: {
      headline: "A hora é o seu PIN",
      message: "Um padrão trocado ou invertido é mais difícil de adivinhar.",
    },
  },
  trial: {
    headline: "Agora teste",
    message: "O bloqueio está ativado. Desbloqueie uma vez para concluir.",
    pressPower: "Desligue a tela com o botão liga/desliga e ligue de novo.",
    unlock: { gesture: "Desenhe seu gesto.", timePin: "Digite seu PIN horário." },
    unlockAndroid: "Se o Android pedir em seguida, desbloqueie-o também.",
    note: "Não conseguiu? Seu PIN reserva também funciona.",
    skip: "Testar depois",
    failedTitle: "A tela de bloqueio não apareceu",
    failedMessage:
      "Uma configuração do celular pode estar ocultando essa tela. Tente de novo ou veja o que corrigir.",
    review: "Ver o que corrigir",
  },
  completeMessage: "Agora seu celular é bloqueado sempre que a tela desliga.",
}

export const permissions: Catalog["permissions"] = {
  status: { allowed: "Permitido", notYet: "Pendente", later: "Depois" },
  turnOn: "Ativar",
  advancing: "Permitido. Vamos à próxima etapa.",
  illustration: "Em “{{listName}}”, escolha Paraph e ative “{{switchName}}”.",
  illustrationCaption: "Procure isto nas configurações",
  openFailed:
    "Não foi possível abrir as configurações. Abra manualmente e procure o Paraph em Apps.",
  requestFailed: "O Android não conseguiu pedir esta permissão. Tente de novo.",
  unansweredTitle: "Ainda falta a permissão",
  unansweredMessage:
    "Tente de novo. Se o Android não perguntar, permita nas informações do app Paraph.",
  openAppInfo: "Informações do app",
  blockedTitle: "O Android não vai perguntar de novo",
  blockedMessage: "Abra as informações do app Paraph, permita “{{name}}” e volte aqui.",
  overlay: {
    name: "Sobrepor a apps",
    headline: "Cubra sua tela",
    reason: "O Paraph precisa desta permissão para mostrar o bloqueio sobre os outros apps.",
    action: "Permitir sobrepor a apps",
    settings: { list: "Sobrepor a outros apps", switch: "Permitir sobreposição a outros apps" },
    missingTitle: "Falta a permissão “Sobrepor a apps”",
    missingMessage: "O bloqueio precisa dela.",
  },
  accessibility: {
    name: "Acessibilidade",
    headline: "Mantenha o bloqueio na tela",
    reason: "O Paraph continua em primeiro plano após Início, Recentes ou uma chamada.",
    action: "Ativar a acessibilidade",
    settings: { list: "Apps baixados", switch: "Usar Paraph" },
    missingTitle: "A acessibilidade está desativada",
    missingMessage: "O bloqueio precisa dela.",
    disclosure: {
      usage:
        "O Paraph usa o serviço de acessibilidade do Android para saber qual app está em primeiro plano e se uma notificação é uma chamada ou um alarme. Assim ele pode cobrir a tela, fechar o painel de notificações e deixar passar chamadas e alarmes.",
      promise:
        "Ele não lê suas mensagens nem o que você digita. Nada do que ele vê é armazenado ou compartilhado.",
    },
  },
  camera: {
    name: "Câmera",
    headline: "Veja quem tentou entrar",
    reason: "Após tentativas erradas, a câmera frontal tira uma foto em silêncio.",
    action: "Permitir câmera",
    missingTitle: "Falta a permissão de câmera",
    missingMessage: "Os intrusos são registrados sem foto.",
  },
  notifications: {
    name: "Notificações",
    headline: "Saiba se o bloqueio parar",
    reason:
      "O Paraph avisa se perder uma permissão ou parar de funcionar. Ele não envia mais nada.",
    action: "Permitir notificações",
    missingTitle: "As notificações estão desativadas",
    missingMessage: "Você não vai receber um aviso se o bloqueio parar.",
  },
  location: {
    name: "Localização",
    headline: "Saiba onde está seu celular",
    reason:
      "Só após tentativas erradas, o Paraph inclui a localização do celular no registro e no alerta. Escolha “Durante o uso do app” e “Exata”.",
    action: "Permitir localização",
    missingTitle: "Falta a permissão de localização",
    missingMessage: "Os registros e os alertas não vão dizer onde o celular está.",
  },
  notificationAccess: {
    name: "Acesso a notificações",
    headline: "Veja o que chegou e o que está tocando",
    reason:
      "Só se você ativar os controles de música ou as notificações. O Paraph mostra esse conteúdo na tela de bloqueio e nunca o armazena nem envia.",
    missingTitle: "O acesso a notificações está desativado",
    missingMessage: "Não é possível mostrar música nem notificações.",
    disclosure: {
      usage:
        "O Android permite que o Paraph leia suas notificações, incluindo nomes e mensagens, e controle o que está tocando. O Paraph só usa isso para mostrar esse conteúdo na tela de bloqueio, onde qualquer pessoa com seu celular pode vê-lo.",
      promise:
        "Nada é armazenado, registrado ou enviado. As notificações que um app marca como secretas nunca aparecem.",
    },
  },
  agree: "Aceitar e continuar",
  restricted: {
    link: "A opção aparece em cinza?",
    title: "Permitir configurações restritas",
    reason: "O Android restringe esta opção para apps que não foram instalados por uma loja.",
    steps: {
      attempt: "Tente ativar a opção uma vez e feche o aviso.",
      open: "Abra as informações do app Paraph e toque nos três pontos no topo.",
      allow: "Toque em “Permitir configurações restritas” e tente de novo aqui.",
    },
  },
}
