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
    codeIncomplete: 'Digite os 6 dígitos.',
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
  },
  problems: {
    challenge_expired: 'Este código expirou. Volte e entre de novo.',
    invalid_code: 'Código incorreto. Confira o e-mail mais recente.',
    invalid_credentials: 'Credenciais inválidas',
    mail_unavailable:
      'Não foi possível enviar o e-mail. Tente de novo em instantes.',
    resend_too_soon:
      'Um código acabou de ser enviado. Aguarde alguns segundos.',
  },
};
