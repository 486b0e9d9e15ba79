import type { Catalog } from "../Catalog"

export const privacy: Catalog["privacy"] = {
  title: "Privacidade",
  headline: "O Paraph não coleta nem compartilha dados",
  summary:
    "Não há conta, análise de uso nem rede de anúncios. Seus gestos, PINs e fotos ficam armazenados só neste celular. O Paraph nunca vê sua impressão digital.",
  transfersTitle: "O que sai do seu celular",
  transfers: {
    mail: {
      title: "Alertas por e-mail",
      text: "Só se você ativar. O alerta, a foto e, se você incluir, a localização são enviados pela sua própria conta de e-mail.",
    },
    sharing: {
      title: "Registros que você compartilha",
      text: "Só quando você toca em “Compartilhar” ou “Ver mapa”. O app escolhido recebe as fotos, os horários e a localização, e o Google Maps recebe a posição. Os desenhos nunca saem.",
    },
    unsplash: {
      title: "Pesquisas no Unsplash",
      text: "Só quando você pesquisa. O Unsplash vê suas palavras, a foto que você escolhe e seu endereço IP.",
    },
  },
  permissionsTitle: "Para que serve cada permissão",
  strangersTitle: "Sem desbloquear",
  strangers: {
    shortcuts: {
      title: "O que qualquer pessoa pode fazer",
      text: "Atender uma chamada, ligar para a emergência, usar a lanterna e ver e alterar seus alarmes. Durante uma chamada ou um alarme, a pessoa pode ler notificações pop-up.",
    },
    options: {
      title: "Só se você ativar",
      text: "Notificações, controles de música e o app Telefone completo, com seus contatos e chamadas recentes. Um celular sem discador de emergência sempre abre o app Telefone.",
    },
  },
  limitsTitle: "O que nenhum app de bloqueio impede",
  limits: {
    bypass: {
      title: "Formas de burlar o bloqueio",
      text: "O modo de segurança, a depuração USB, desligar o celular, a redefinição de fábrica e os primeiros segundos após reiniciar. A Proteção Avançada desativa o Paraph.",
    },
    stoppedService: {
      title: "Interrupção pelo Android",
      text: "Se o Android interromper o serviço de acessibilidade, qualquer pessoa pode abrir o painel de notificações e chegar aos seus apps por uma chamada ou um alarme. O Paraph avisa depois de um minuto.",
    },
    encryption: {
      title: "O Paraph não criptografa",
      text: "Se você tem dados sensíveis, mantenha também o bloqueio de tela do Android. Com “Impressão digital” ativada, você desbloqueia os dois de uma vez.",
    },
    onlookers: {
      title: "Alguém que viu você desbloquear",
      text: "Quem conhece a forma do seu gesto ou o padrão do seu PIN consegue entrar. Copiar uma assinatura é mais difícil, mas não impossível.",
    },
    signs: {
      title: "O que um intruso pode notar",
      text: "O Android mostra um ponto enquanto a câmera está ligada, e em algumas regiões o som do obturador é obrigatório.",
    },
  },
}
