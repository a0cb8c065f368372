import type { InterfaceLanguage } from '@obt/rules';

/** The translations are model-made. */
export const CODE_MAIL: Record<InterfaceLanguage, [subject: string, text: string]> = {
  en: [
    'Your sign-in code',
    'Your sign-in code is {{code}}.\n\nIt works for 10 minutes. If you did not ask for it, ignore this message.',
  ],
  fr: [
    'Votre code de connexion',
    'Votre code de connexion est {{code}}.\n\nIl est valable 10 minutes. Si vous ne l’avez pas demandé, ignorez ce message.',
  ],
  es: [
    'Su código de acceso',
    'Su código de acceso es {{code}}.\n\nSirve durante 10 minutos. Si no lo pidió, ignore este mensaje.',
  ],
  pt: [
    'O seu código de acesso',
    'O seu código de acesso é {{code}}.\n\nVale por 10 minutos. Se não o pediu, ignore esta mensagem.',
  ],
  sw: [
    'Msimbo wako wa kuingia',
    'Msimbo wako wa kuingia ni {{code}}.\n\nUnafanya kazi kwa dakika 10. Ikiwa hukuuomba, puuza ujumbe huu.',
  ],
  id: [
    'Kode masuk Anda',
    'Kode masuk Anda adalah {{code}}.\n\nKode ini berlaku 10 menit. Jika Anda tidak memintanya, abaikan pesan ini.',
  ],
  hi: [
    'आपका साइन-इन कोड',
    'आपका साइन-इन कोड {{code}} है।\n\nयह 10 मिनट तक चलेगा। अगर आपने इसे नहीं माँगा, तो इस संदेश को अनदेखा करें।',
  ],
  ar: ['رمز تسجيل الدخول', 'رمز تسجيل الدخول هو {{code}}\n\nيصلح لمدة 10 دقائق. إن لم تطلبه فتجاهل هذه الرسالة.'],
};
