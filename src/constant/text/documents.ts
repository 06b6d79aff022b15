export const documents = {
  title: 'Documents',
  attach: 'Attach',
  none: 'No documents yet',
  noneHelp: 'Attach orders, photos or forms.',
  formatShowMore: (count: number) => `Show ${count} more`,
  formatDefaultName: (isPhoto: boolean, time: string) =>
    `${isPhoto ? 'Photo' : 'File'}, ${time}`,
  attachSheet: {
    title: 'Attach a document',
    formatLimit: (size: string) => `Photos and files up to ${size}`,
    camera: 'Take a photo',
    photos: 'Choose a photo',
    files: 'Choose a file',
    attached: 'Document attached',
  },
  status: {
    waiting: 'Waiting to upload',
    failed: 'Couldn’t upload. It’s still on this phone.',
    notUploaded: 'Still on the phone that attached it',
    remote: 'Tap to download',
    formatUploading: (percentage: number) => `Uploading ${percentage}%`,
    formatDownloading: (percentage: number) => `Downloading ${percentage}%`,
  },
  formatOptions: (fileName: string) => `Options for ${fileName}`,
  optionsTitle: 'Document',
  open: 'Open',
  openInViewer: 'Open in the phone’s viewer',
  retryUpload: 'Upload again',
  rename: {
    action: 'Rename',
    title: 'Rename document',
    label: 'Name',
    empty: 'Enter a name.',
    save: 'Save name',
  },
  deletion: {
    action: 'Delete document',
    title: 'Delete this document?',
    formatMessage: (fileName: string) =>
      `“${fileName}” will be removed from this chart on every device. This can’t be undone.`,
    deleted: 'Document deleted',
  },
  noViewer: 'No app on this phone can open that kind of file.',
  photoError: {
    title: 'This photo can’t be shown',
    message: 'It may have been deleted from the chart.',
  },
  downloadErrors: {
    unreachable: 'This document isn’t on your phone yet. Connect to get it.',
    not_found: 'This document isn’t available. It may have been deleted.',
  },
  fileErrors: {
    permission_denied: {
      title: 'Camera access is off',
      message: 'Allow the camera in Settings, or choose a photo instead.',
    },
    camera_unavailable: {
      title: 'No camera is available',
      message: 'Choose a photo or a file instead.',
    },
    unreadable: {
      title: 'That file couldn’t be read',
      message: 'If it’s stored online, download it first. Then try again.',
    },
    empty: {
      title: 'That file is empty',
      message: 'Choose another one.',
    },
  },
  formatTooLarge: (size: string, limit: string) => ({
    title: `That file is ${size}`,
    message: `The limit is ${limit}. Choose a smaller one, or split it.`,
  }),
};
