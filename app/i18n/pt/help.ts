import type { Catalog } from "../Catalog"

export const help: Catalog["help"] = {
  title: "Ajuda",
  topicsTitle: "O que fazer",
  aboutTitle: "Sobre o Paraph",
  version: "Versão",
  openIntruderTab: "Abrir a aba Intrusos",
  forgottenGesture: {
    title: "Esqueci meu gesto",
    summary: "Seu PIN reserva desbloqueia o celular, seja qual for o método que você usa.",
    step1:
      "Na tela de bloqueio, toque em “$t(lock.useRecoveryPin)”. Se houver uma contagem regressiva, espere terminar primeiro.",
    step2: "Digite seu PIN reserva e toque na seta.",
    step3: "Abra “$t(gestures.title)” na aba Bloqueio. Lá há uma imagem de cada gesto.",
    step4: "Para substituir um, abra as opções dele e escolha “$t(gestures.reRecord)”.",
    action: "Ver meus gestos",
    noPin: {
      title: "Se você também esqueceu o PIN",
      step1:
        "Tente o PIN horário ou a impressão digital, se você usa um deles. Se der certo, compartilhe os registros de intrusos que quiser guardar.",
      step2:
        "Se não conseguir desbloquear, inicie o celular no modo de segurança, em que o Paraph não é executado. Na maioria dos modelos, reinicie e segure o botão de diminuir o volume quando o logotipo aparecer.",
      step3:
        "Nas configurações do Android, abra Apps e desinstale o Paraph. Isso exclui os gestos, as configurações e os registros de intrusos dele.",
      step4: "Reinicie o celular, instale o Paraph de novo e escolha outro PIN.",
      note: "Ninguém pode redefinir um PIN reserva. O bloqueio do Android continua valendo no modo de segurança, e seus outros apps mantêm os dados.",
    },
  },
  missingPhone: {
    title: "Meu celular sumiu",
    summary:
      "Leia isto enquanto você ainda está com o celular. O Paraph não consegue rastreá-lo nem apagá-lo, mas o Localizador do Google consegue.",
    before: {
      title: "Faça isto hoje",
      step1:
        "Na aba Intrusos, configure os alertas para um e-mail que você consiga abrir sem este celular.",
      step2: "Na mesma aba, ative “$t(intruder.addLocation)”.",
      step3: "Configure o bloqueio de tela do Android. Só ele criptografa o celular.",
      step4:
        "Confira se este celular aparece no Localizador e se você consegue fazer login no Google sem o aparelho.",
      link: "Abrir o Localizador",
    },
    after: {
      title: "Se ele sumir",
      step1:
        "Em outro dispositivo, acesse {{address}} para fazer o celular tocar, localizá-lo ou bloqueá-lo.",
      step2:
        "Confira seu e-mail. Um alerta só chega se houver tentativas erradas e o celular estiver conectado.",
      step3:
        "Se ele foi roubado, entregue os alertas à polícia. Não vá atrás dele por conta própria.",
      step4:
        "Se não conseguir recuperá-lo, apague os dados dele, peça o bloqueio do chip e troque a senha do seu e-mail. Qualquer uma dessas medidas pode impedir novos alertas.",
    },
  },
  missingLock: {
    title: "O bloqueio não apareceu",
    link: "O bloqueio não aparece?",
    summary:
      "Geralmente, o Android interrompeu o Paraph para economizar bateria ou falta uma permissão.",
    step1:
      "Na aba Bloqueio, confira se a opção “$t(home.lockEnabled)” está ativada. Ela é desativada quando o Paraph perde uma permissão necessária para o bloqueio.",
    step2:
      "Confira “$t(lockOptions.delay.label)”. Dentro desse tempo, a tela volta a ligar sem o bloqueio.",
    step3: "Abra “$t(protection.title)” e corrija tudo o que for indicado.",
    step4: "Vá para a tela inicial, depois desligue e ligue a tela para testar o bloqueio.",
    action: "Abrir Status da proteção",
    restart: {
      title: "Depois de reiniciar",
      text: "Não há bloqueio nos primeiros segundos, até o Android iniciar o Paraph. No modo de segurança, ele nunca aparece.",
    },
    forceStop: {
      title: "Depois de forçar a parada",
      text: "O Paraph fica fechado até você abri-lo, e talvez seja preciso ativar a acessibilidade de novo.",
    },
    advancedProtection: {
      title: "Proteção Avançada",
      text: "A partir do Android 17, ela desativa o serviço de acessibilidade do Paraph e, com ele, o bloqueio.",
    },
  },
  missingAlerts: {
    title: "Os alertas não chegam",
    link: "Os alertas não chegam?",
    summary:
      "O topo da aba Intrusos mostra se o e-mail está funcionando e, se não estiver, o motivo.",
    step1:
      "Na aba Intrusos, confira se as opções “$t(intruder.takePhoto)” e “$t(mail.enable)” estão ativadas.",
    step2: "Confira o endereço em “$t(mail.recipient)” e toque em “$t(mail.sendTest)”.",
    step3:
      "Se o teste falhar, use o botão no topo da aba. A maioria dos provedores exige uma senha de app, não a sua senha normal.",
    step4: "Se o teste for enviado mas não chegar, procure na pasta de spam.",
    threshold: {
      title: "Quando um alerta é enviado",
      text_one: "Após {{count}} tentativa errada. Digitais não reconhecidas não contam.",
      text_many:
        "Após {{count}} de tentativas erradas seguidas. Digitais não reconhecidas não contam.",
      text_other:
        "Após {{count}} tentativas erradas seguidas. Digitais não reconhecidas não contam.",
    },
    retries: {
      title: "Alertas não enviados ficam guardados",
      text: "Eles aguardam enquanto o celular está sem conexão. Se o servidor falhar, o Paraph continua tentando por cerca de cinco horas. Quando um teste dá certo, todos são enviados.",
    },
  },
  travel: {
    title: "Viajar com o PIN horário",
    summary: "Seu PIN acompanha a hora do celular em cada fuso. Não é preciso configurar nada.",
    step1:
      "Veja a hora na tela de bloqueio, não no relógio de pulso. O celular pode mudar de fuso assim que encontrar uma rede.",
    step2: "Aplique seu padrão de sempre a essa hora. $t(timePin.note)",
    step3:
      "Se ele for recusado, toque em “$t(lock.useRecoveryPin)”. Esse PIN é o mesmo em qualquer lugar.",
    action: "Abrir PIN horário",
    hourFormat: {
      title: "12 ou 24 horas",
      text: "Seu PIN mantém o formato que você salvou, seja qual for o idioma ou o formato de hora do celular. O relógio pode mostrar 9:35 enquanto seu PIN usa 21:35.",
    },
    daylightSaving: {
      title: "Horário de verão",
      text: "Seu PIN muda com o horário, no mesmo instante que o relógio da tela de bloqueio.",
    },
  },
  uninstall: {
    title: "Remover o Paraph",
    summary: "Você desinstala o Paraph como qualquer outro app. Não há conta para encerrar.",
    step1:
      "Compartilhe os registros de intrusos que quiser guardar. Desinstalar exclui todos os dados do Paraph para sempre.",
    step2: "Configure o bloqueio de tela do Android para o celular continuar protegido.",
    step3: "Abra as informações do app Paraph e toque em “Desinstalar”.",
    step4:
      "Se você criou uma senha de app para os alertas, exclua essa senha na sua conta de e-mail.",
    pause: {
      title: "Só quer dar um tempo?",
      text: "Basta desativar “$t(home.lockEnabled)” na aba Bloqueio. Tudo fica guardado.",
    },
  },
}

export const licenses: Catalog["licenses"] = {
  title: "Licenças",
  textTitle: "Licença",
  footnote: "O Paraph foi feito com estes projetos de código aberto. Agradecemos aos autores.",
  category: {
    design: "Fontes e ícones",
    android: "Bibliotecas Android",
    javaScript: "Pacotes JavaScript",
  },
}
