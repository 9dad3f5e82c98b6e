import type {
  Clipboard,
  ExportFile,
  FilePicker,
  Haptics,
  LogoPicker,
  LogoPickResult,
  Mailer,
  MailMessage,
  MailResult,
  PickedFile,
  ShareSheet,
  TokenStore,
} from '@/types/platform';

/** Adapters that record their calls, and answer with the value of a writable property. */
export interface Recorders {
  shareSheet: ShareSheet & { sharedFiles: ExportFile[] };
  mailer: Mailer & { messages: MailMessage[]; hasAccount: boolean; result: MailResult };
  clipboard: Clipboard & { text: string };
  filePicker: FilePicker & { result: PickedFile | null };
  logoPicker: LogoPicker & { result: LogoPickResult };
  haptics: Haptics & { successCount: number };
  tokenStore: TokenStore & { token: string | null };
}

export function createRecorders(): Recorders {
  const recorders: Recorders = {
    shareSheet: {
      sharedFiles: [],
      shareFile: async (file) => void recorders.shareSheet.sharedFiles.push(file),
    },
    mailer: {
      messages: [],
      hasAccount: true,
      result: 'sent',
      isAvailable: async () => recorders.mailer.hasAccount,
      async composeMail(message) {
        recorders.mailer.messages.push(message);
        return recorders.mailer.result;
      },
    },
    clipboard: {
      text: '',
      async copyText(text) {
        recorders.clipboard.text = text;
      },
    },
    filePicker: { result: null, pickFile: async () => recorders.filePicker.result },
    logoPicker: {
      result: { status: 'cancelled' },
      pickLogo: async () => recorders.logoPicker.result,
    },
    haptics: {
      successCount: 0,
      notifySuccess() {
        recorders.haptics.successCount += 1;
      },
    },
    tokenStore: {
      token: null,
      getToken: async () => recorders.tokenStore.token,
      async setToken(token) {
        recorders.tokenStore.token = token;
      },
      async deleteToken() {
        recorders.tokenStore.token = null;
      },
    },
  };
  return recorders;
}
