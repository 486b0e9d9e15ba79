import type { Catalog } from "../Catalog"

export const lockOptions: Catalog["lockOptions"] = {
  loadFailed:
    "Não foi possível ler as configurações “Impressão digital”, “Bloquear após” e “App Telefone completo”.",
  fingerprint: {
    label: "Impressão digital",
    enabledHint: "O PIN do Android também abre o Paraph",
    availability: {
      noSensor: "Este celular não tem sensor",
      notEnrolled: "Nenhuma cadastrada neste celular",
      unavailable: "O sensor está indisponível agora",
    },
    confirmTitle: "Desbloquear com a digital?",
    benefit:
      "Toque no botão de impressão digital na tela de bloqueio para desbloquear o Paraph e o Android de uma vez.",
    warning:
      "Com a digital ativada, o PIN, o padrão ou a senha do Android também abrem o Paraph, assim como qualquer digital, rosto ou relógio que desbloqueie este celular.",
    confirm: "Ativar",
    enrollTitle: "Primeiro, cadastre uma digital",
    enrollMessage: "Cadastre uma nas configurações de segurança do celular e volte aqui.",
    button: "Desbloquear com a digital",
    failure: {
      cancelled: "Leitura cancelada",
      lockedOut: "Digital bloqueada por\u00A0enquanto",
      unavailable: "Digital indisponível",
    },
  },
  delay: {
    label: "Bloquear após",
    options: {
      "0ms": "Imediatamente",
      "5000ms": "5 segundos",
      "30000ms": "30 segundos",
      "60000ms": "1 minuto",
    },
    note: "Qualquer pessoa que ligar a tela dentro desse tempo entra sem passar pelo Paraph. Essa tolerância não vale após “Bloquear agora”, uma reinicialização ou uma tentativa errada.",
  },
  phoneApp: {
    label: "App Telefone completo",
    disabledHint: "“Ligar” é só para emergências",
    enabledHint: "Qualquer pessoa pode ver seus contatos e ligar",
    confirmTitle: "Abrir o app Telefone completo pela tela de bloqueio?",
    warning:
      "Sem desbloquear, qualquer pessoa com seu celular poderia ver seus contatos e o histórico de chamadas, ouvir sua caixa postal e ligar para qualquer número.",
    confirm: "Permitir",
  },
}
