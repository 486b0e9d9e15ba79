import type { Catalog } from "../Catalog"

export const gestures: Catalog["gestures"] = {
  title: "Gestos",
  canvas: "Área de desenho",
  emptyTitle: "Nenhum gesto ainda. Desenhe o primeiro.",
  emptyMessage: "Uma letra, um símbolo, sua assinatura: qualquer desenho que você consiga repetir.",
  add: "Adicionar gesto",
  full: "Você pode ter {{max}} gestos. Exclua um para adicionar outro.",
  kind: { single: "Um traço", multi: "Vários traços", signature: "Assinatura" },
  options: "Opções de “{{name}}”",
  rename: "Renomear",
  renameTitle: "Renomear gesto",
  reRecord: "Redesenhar",
  name: "Nome",
  nameHint: "Até {{max}} caracteres. Nunca aparece na tela de bloqueio.",
  nameEmpty: "Digite um nome.",
  nameInUse: "Já existe um gesto com este nome.",
  deleteTitle: "Excluir “{{name}}”?",
  deleteEffect: {
    none: "Ele não vai mais desbloquear seu celular.",
    duplicate: "O mesmo desenho ainda será reconhecido como “{{name}}”.",
    switchToTimePin: "Este é seu último gesto. Você continua desbloqueando com o PIN horário.",
    disableLock: "Este é seu último gesto. Sem ele, o bloqueio fica desativado.",
  },
  deleteFailed: "Não foi possível desativar o bloqueio, então o gesto foi mantido.",
  lockOffTitle: "O bloqueio está desativado",
  lockOffMessage: "Adicione um gesto ou escolha o PIN horário e ative o bloqueio de novo.",
  addAnother: "Adicionar gesto",
  chooseTimePin: "Escolher PIN horário",
}

export const recorder: Catalog["recorder"] = {
  title: "Novo gesto",
  reRecordTitle: "Redesenhar",
  kind: "Tipo de gesto",
  changeKindTitle: "Mudar para “{{kind}}”?",
  changeKindMessage: "Os desenhos que não servem para este tipo serão descartados.",
  changeKind: "Mudar",
  step: { first: "Desenhe", next: "Repita", last: "Última vez", complete: "Tudo certo" },
  signatureStep: {
    first: "Assine aqui",
    next: "Repita",
    last: "Última vez",
    complete: "Tudo certo",
  },
  progress: "Desenho {{number}} de {{total}}",
  placeholder: {
    single: "Desenhe sem levantar o dedo e toque em “Pronto”.",
    multi: "Faça os traços em qualquer ordem e toque em “Pronto”.",
    signature:
      "Na assinatura, o jeito de desenhar também conta. Ela é mais difícil de copiar e pode exigir outra tentativa. Assine e toque em “Pronto”.",
    repeatedSignature: "Assine na mesma ordem e no seu ritmo de sempre e toque em “Pronto”.",
    complete: "Toque em “Salvar” para guardar este gesto.",
  },
  done: "Pronto",
  undo: "Desfazer",
  restart: "Recomeçar",
  problem: {
    multipleStrokes: "Há mais de um traço. Mudar para “Vários traços”?",
    longPause_one:
      "No máximo {{count, number}} segundo entre traços. Toque em “Limpar” e pause menos.",
    longPause_many:
      "No máximo {{count, number}} de segundos entre traços. Toque em “Limpar” e pause menos.",
    longPause_other:
      "No máximo {{count, number}} segundos entre traços. Toque em “Limpar” e pause menos.",
  },
  conflict: {
    title: "Parecido demais com “{{name}}”",
    sameShape: "Faça outra forma ou redesenhe aquele gesto.",
    contains: "Aquele gesto desbloquearia antes de você terminar este. Comece com outros traços.",
    containedIn: "Este é um dos primeiros traços daquele gesto. Desenhe outra coisa.",
  },
  differing: {
    title: "O desenho {{number}} está diferente",
    shape: "A forma não é como a dos outros. Assine mais uma vez para substituí-lo.",
    motion:
      "A ordem, a direção ou a velocidade não é como a dos outros. Assine mais uma vez para substituí-lo.",
  },
  error: {
    inconsistent: "Os desenhos estão diferentes. Tente de novo.",
    tap: "Pequeno ou rápido demais. Desenhe maior.",
    strokeCount: "Use no máximo {{maxStrokeCount}} traços.",
    pointCount: "Esse desenho é longo demais. Faça um mais curto.",
  },
  strength: {
    label: "Segurança",
    about: "Sobre a segurança",
    level: { weak: "Baixa", fair: "Média", strong: "Alta" },
    weakAdvice: "Fácil de adivinhar. Inclua um laço.",
    secret:
      "O segredo é a forma: qualquer pessoa que a desenhar consegue entrar. Uma assinatura é mais difícil de copiar.",
    advice:
      "Estranhos tentam primeiro letras, números e formas simples. Laços, curvas e cruzamentos deixam o gesto mais difícil de adivinhar. Mesmo assim, você pode salvar um de segurança baixa.",
    trail:
      "Um rastro invisível esconde a forma de quem está olhando. Você pode escolhê-lo em Aparência.",
  },
  nameTitle: "Dê um nome ao gesto",
  defaultName: "Gesto {{number}}",
  saved: "Gesto salvo",
}

export const gestureTest: Catalog["gestureTest"] = {
  title: "Testar um gesto",
  shortTitle: "Testar",
  description: "Veja se um desenho desbloquearia",
  placeholder: "Desenhe um dos seus gestos salvos.",
  idleTitle: "Quando quiser",
  idleMessage: "Os testes não contam como tentativas.",
  matchTitle: "Reconhecido como “{{name}}”",
  matchMessage: "Desbloquearia o celular.",
  mismatchTitle: "Não reconhecido",
  shapeMismatch: "Nenhum dos seus gestos tem essa forma.",
  motionMismatch:
    "A forma é a de “{{name}}”, mas a ordem, a direção ou a velocidade está diferente.",
  notInUse: "Os gestos não estão em uso: seu método de desbloqueio é o PIN horário.",
}
