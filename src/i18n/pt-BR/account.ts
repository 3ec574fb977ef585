import type { account as english } from '../en/account';

export const account: typeof english = {
  auth: {
    tagline: 'Suas ordens, visitas e estoque, onde você trabalhar.',
    email: 'E-mail',
    password: 'Senha',
    showPassword: 'Mostrar senha',
    hidePassword: 'Ocultar senha',
    signIn: 'Entrar',
    noAccount: 'Ainda sem conta? Peça um convite à sua empresa.',
    lockedOut_one:
      'Tentativas demais. O acesso está bloqueado por {{count}} minuto.',
    lockedOut_other:
      'Tentativas demais. O acesso está bloqueado por {{count}} minutos.',
    revoked:
      'Este aparelho foi desconectado. Alterações não sincronizadas ficam guardadas até você entrar de novo.',
    codeTitle: 'Confira seu e-mail',
    codeSent:
      'Enviamos um código de 6 dígitos para {{email}}. Ele vale por 10 minutos.',
    code: 'Código',
    codeResent: 'Um novo código está a caminho.',
    verify: 'Verificar',
    resend: 'Enviar novo código',
    resendIn: 'Você pode pedir outro código em {{seconds}} s.',
    signOut: 'Sair',
    signOutTitle: 'Sair do Fixlane?',
    signOutMessage:
      'Para voltar, você vai precisar da senha, de um código por e-mail e de conexão.',
    signOutWaiting_one:
      '{{count}} alteração não foi sincronizada. Ela fica neste celular e sincroniza quando você entrar de novo.',
    signOutWaiting_other:
      '{{count}} alterações não foram sincronizadas. Elas ficam neste celular e sincronizam quando você entrar de novo.',
    newPassword: 'Nova senha',
    currentPassword: 'Senha atual',
  },
  problems: {
    challenge_expired: 'Este código expirou. Volte e entre de novo.',
    invalid_code: 'Código incorreto. Confira o e-mail mais recente.',
    invalid_credentials: 'Credenciais inválidas',
    mail_unavailable:
      'Não foi possível enviar o e-mail. Tente de novo em instantes.',
    resend_too_soon:
      'Um código acabou de ser enviado. Aguarde alguns segundos.',
    wrong_password: 'Senha incorreta.',
  },
  reset: {
    forgot: 'Esqueceu a senha?',
    title: 'Redefinir senha',
    intro:
      'Informe seu e-mail e enviaremos um código para você escolher uma nova senha.',
    sendCode: 'Enviar código',
    codeSent:
      'Se {{email}} tiver uma conta, recebeu um código de 6 dígitos. A nova senha desconecta todos os seus aparelhos.',
    save: 'Salvar senha',
    done: 'Senha alterada. Entre com a nova senha.',
  },
  lock: {
    title: 'Fixlane bloqueado',
    prompt: 'Desbloquear o Fixlane',
    passcode: 'Usar código do aparelho',
    unlock: 'Desbloquear',
    usePassword: 'Usar minha senha',
    unlockWithPassword: 'Desbloquear com a senha',
    offline:
      'A senha precisa de conexão. Desbloquear também aceita o código do aparelho.',
  },
  crash: {
    title: 'Algo deu errado',
    guidance: 'Tudo o que você salvou está seguro neste celular.',
    goHome: 'Voltar ao início',
  },
  settings: {
    security: 'Segurança',
    language: 'Idioma',
    systemLanguage: 'Igual ao do celular',
    twoFactor: 'Verificação em duas etapas',
    twoFactorDetail: 'Um código por e-mail',
    alwaysOn: 'Sempre ativa',
    biometricLock: 'Bloqueio por biometria',
    biometricLockDetail: 'Ao abrir e após 5 minutos fora do app',
    biometricLockUnavailable:
      'Defina um bloqueio de tela neste celular para usar',
    changePassword: 'Alterar senha',
    changePasswordDetail: 'Seus outros aparelhos serão desconectados.',
    passwordChanged: 'Senha alterada',
  },
  devices: {
    title: 'Aparelhos conectados',
    mine: 'Seus aparelhos',
    thisDevice: 'Este aparelho',
    lastSeen: 'Último acesso: {{time}}',
    revoke: 'Revogar',
    revokeLabel: 'Revogar {{label}}',
    revokeTitle: 'Revogar {{label}}?',
    revokeMessage: 'Ele volta à tela de entrada assim que acessar o servidor.',
  },
  validation: {
    codeLength: 'Digite os 6 dígitos.',
    passwordLength: 'Use pelo menos 10 caracteres.',
  },
};
