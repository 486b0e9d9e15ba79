import type { Catalog } from "../Catalog"

const makerProblem =
  "Este celular {{maker}} pode fechar o Paraph em segundo plano, o que remove o bloqueio."

export const protection: Catalog["protection"] = {
  title: "Status da proteção",
  lockTitle: "O bloqueio",
  recommendedTitle: "Recomendado",
  notesTitle: "Bom saber",
  problemCount_one: "{{count}} problema a corrigir",
  problemCount_many: "{{count}} de problemas a corrigir",
  problemCount_other: "{{count}} problemas a corrigir",
  review: "Revisar",
  protectedTitle: "Celular protegido",
  protectedMessage: "O bloqueio está funcionando e passou no teste.",
  confirmedMessage:
    "O bloqueio passou no teste. Você confirmou o que o Paraph não consegue verificar.",
  offTitle: "O bloqueio está desativado",
  offMessage: "Ative para testar.",
  turnOn: "Ativar",
  unreadableTitle: "A verificação não foi concluída",
  unreadableMessage:
    "O Android não respondeu, então o Paraph não sabe se o bloqueio está funcionando.",
  checkPassed: "O Android informa que isso já foi feito.",
  retest: "Repetir o teste",
  openSettings: "Abrir configurações",
  unverifiable: "O Paraph não consegue ler esta configuração, então confia na sua palavra.",
  confirm: "Já fiz isso",
  unconfirm: "Marcar como pendente",
  confirmFailed: "Não foi salvo. Tente de novo.",
  confirmedByOwner: "Confirmado por você",
  stoppedSinceConfirmation: "Parou depois da sua confirmação",
  lastStop: {
    label: "Última interrupção pelo sistema",
    description: "{{time}}. Não houve bloqueio até o Paraph iniciar de novo.",
  },
  banking: {
    label: "Apps de banco",
    description:
      "Alguns não funcionam se houver qualquer serviço de acessibilidade ativado. Desativar o do Paraph também desativa o bloqueio.",
  },
  result: {
    allowed: "Permitido",
    running: "Ativa",
    passed: "Passou",
    unrestricted: "Sem limites",
    set: "Definido",
    off: "Sem acesso",
    stopped: "Parou",
    failed: "Falhou",
    notRun: "Pendente",
    optimized: "Otimizada",
    restricted: "Restrita",
    notSet: "Não definido",
    unknown: "Conferir",
    confirmed: "Feito",
  },
  screenLockHint: "Criptografa o celular",
  lockTestPassed: "Deu certo. A tela de bloqueio apareceu.",
  lockTestWaiting: "Aguardando a tela desligar.",
  lockTestFailed: {
    title: "O teste falhou",
    message:
      "A tela de bloqueio não apareceu. Corrija os outros itens, libere qualquer app fixado e teste de novo.",
  },
  guides: {
    accessibility: {
      name: "Acessibilidade",
      action: "Reiniciar a acessibilidade",
      problem:
        "A acessibilidade está ativada, mas parou, então o bloqueio não impede a abertura do painel de notificações.",
      reason:
        "Quando o Android interrompe o serviço de acessibilidade do Paraph, basta desativar e ativar para ele voltar.",
      step1: "Abra as configurações e escolha Paraph.",
      step2: "Desative e ative de novo.",
      step3: "Volte aqui e ative o bloqueio, se estiver desativado.",
    },
    lockTest: {
      name: "Teste do bloqueio",
      action: "Testar o bloqueio",
      problem: "Teste o bloqueio para confirmar que ele aparece neste celular.",
      reason:
        "Alguns celulares ocultam a tela de bloqueio sem avisar. O teste mostra que o seu não faz isso.",
      step1: "Vá para a tela inicial.",
      step2:
        "Desligue e ligue a tela. Se você escolheu um tempo em “Bloquear após”, espere esse tempo antes de ligar.",
      step3: "Desbloqueie e volte aqui para ver o resultado.",
    },
    battery: {
      name: "Bateria",
      action: "Remover limites de bateria",
      problem: "A economia de bateria pode interromper o Paraph, o que remove o bloqueio.",
      reason: "A economia de bateria pode interromper o Paraph e atrasar os alertas.",
      step1: "Abra as configurações e mostre todos os apps.",
      step2: "Escolha Paraph e permita o uso em segundo plano, se estiver desativado.",
      step3: "Escolha “Sem restrições” ou “Não otimizar”.",
    },
    screenLock: {
      name: "Bloqueio do Android",
      action: "Ativar bloqueio do Android",
      problem: "Só o bloqueio de tela do Android criptografa o celular.",
      reason:
        "Só o bloqueio do Android criptografa o celular e continua valendo no modo de segurança. O Paraph funciona junto com ele.",
      step1: "Abra as configurações e escolha “Bloqueio de tela”.",
      step2: "Defina um PIN, um padrão ou uma senha.",
      step3: "Para desbloquear os dois de uma vez, ative “Impressão digital” na aba Bloqueio.",
    },
    popupWindows: {
      name: "Janelas pop-up",
      action: "Permitir janelas pop-up",
      problem:
        "Este celular {{maker}} oculta a tela de bloqueio até você permitir as janelas pop-up.",
      reason:
        "Este celular {{maker}} oculta a tela de bloqueio até você conceder mais duas permissões.",
      step1: "Abra as configurações e procure “Outras permissões”.",
      step2: "Permita “Mostrar na Tela de bloqueio”.",
      step3: "Permita janelas pop-up ou novas janelas “em segundo plano”.",
    },
    autostart: {
      name: "Início automático",
      action: "Permitir início automático",
      problem: makerProblem,
      reason:
        "Sem o início automático, o Paraph fica fechado após uma reinicialização ou uma limpeza.",
      step1: "Abra as configurações para ver as informações do app Paraph.",
      step2: "Ative “Início automático”.",
      step3: "Em “Economia de bateria”, escolha “Nenhuma restrição”.",
    },
    neverSleeping: {
      name: "Apps nunca suspensos",
      action: "Manter o Paraph ativo",
      problem: makerProblem,
      reason: "Este celular {{maker}} suspende os apps que você fica um tempo sem abrir.",
      step1: "Abra as configurações, ou acesse Bateria e depois “Limites de uso em segundo plano”.",
      step2: "Em “Aplicativos nunca suspensos”, toque no sinal de mais.",
      step3: "Adicione o Paraph. Se ele não aparece na lista, já está sem restrições.",
    },
    backgroundActivity: {
      name: "Atividade em segundo plano",
      action: "Permitir uso em segundo plano",
      problem: makerProblem,
      reason:
        "Este celular {{maker}} fecha os apps que não têm permissão para funcionar em segundo plano.",
      step1: "Abra as configurações e escolha “Uso da bateria”.",
      step2: "Permita a atividade em segundo plano.",
      step3:
        "Permita a inicialização automática. Em alguns celulares, ela se chama “Início automático” e fica em Permissões.",
    },
    appLaunch: {
      name: "Inicialização de apps",
      action: "Gerenciar inicialização",
      problem: makerProblem,
      reason: "Este celular {{maker}} fecha os apps que ele gerencia automaticamente.",
      step1:
        "Abra as configurações, depois “Detalhes de uso de energia” e “Inicialização de aplicativos”.",
      step2: "Desative “Gerenciar automaticamente”.",
      step3: "Ative as três opções em “Gerenciar manualmente”.",
    },
  },
}
