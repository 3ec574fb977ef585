export const documents = {
  documents: {
    client: 'Client',
    equipment: 'Equipment',
    taxId: 'Tax ID {{taxId}}',
    serial: 'Serial {{serial}}',
    quantity: 'Qty',
    amount: 'Amount',
    issued: 'Issued {{date}}',
    received: 'Received {{date}}',
    due: 'Due {{date}}',
    delivered: 'Delivered {{date}}',
    technician: 'Technician: {{name}}',
    numberPending: 'Number to follow',
    signature: 'Client’s signature',
    signedForTotal:
      'Signed for a total of {{total}}, which changed afterwards.',
    quote: {
      terms:
        'These prices hold through {{date}}. To go ahead, just let us know.',
      termsWithPhone:
        'These prices hold through {{date}}. To go ahead, reply to our message or call {{phone}}.',
      approved: 'This quote was approved on {{date}}.',
      refused: 'This quote was refused on {{date}}.',
      expired:
        'This quote was valid until {{date}}. Ask us for current prices.',
    },
    receipt: {
      title: 'Intake receipt',
      action: 'PDF for the client who leaves the equipment',
      note: 'Keep this receipt, and show it when you collect your equipment.',
    },
    label: {
      title: 'Label',
      action: '62 mm, with a QR code that opens this order',
    },
    report: {
      title: 'Service report',
      action: 'PDF with the work done, photos and signature',
      hours: 'Hours worked',
      photos: 'Photos',
      none: 'None',
      notLoaded: 'Not saved on this phone',
      locked: 'Locked',
      notLocked: 'Not locked yet',
      notSigned: 'Not signed. The PDF has a line to sign on.',
      preliminary: 'Preliminary: this report can still change.',
      warranty: 'This repair is under warranty through {{date}}.',
      chosenPhotos: 'Photos · {{chosen}} of {{total}}',
      photo: 'Photo {{position}}',
      selectAll: 'Select all',
      selectNone: 'Clear',
      noPhotos: 'This order has no photos.',
      photoLimit: 'Up to {{limit}} photos fit in a report.',
      missingPhotosTitle: 'Share without some photos?',
      missingPhotos_one:
        '{{count}} chosen photo is not on this phone and could not be downloaded.',
      missingPhotos_other:
        '{{count}} chosen photos are not on this phone and could not be downloaded.',
      shareAnyway: 'Share anyway',
      share: 'Share PDF',
    },
    link: {
      title: 'Client’s link',
      orderAction: 'A live page of the repair’s progress',
      quoteAction: 'A page where the client approves or refuses',
      emptyTitle: 'No active link',
      order:
        'Anyone with the link follows the repair’s progress, with no sign-in. It shows no personal data, photos or report.',
      orderWithQuotes:
        'Anyone with the link follows the repair and can answer its sent quotes, with no sign-in. It shows no personal data, photos or report.',
      quote:
        'Anyone with the link sees this quote’s items and can approve or refuse it, with no sign-in. It shows no personal data.',
      draftHint: 'This quote is a draft. Sharing its link marks it as sent.',
      qrCode: 'QR code of the client’s link',
      showQrCode: 'Show a QR code',
      scanHint: 'The client can scan this at the counter',
      created: 'Created',
      expires: 'Expires',
      expiresAfterClosing: '30 days after the order closes',
      share: 'Share link',
      revoke: 'Revoke link',
      revokeTitle: 'Revoke this link?',
      revokeMessage:
        'It stops working for everyone who has it. Sharing again makes a new link.',
      revoked: 'Link revoked',
      orderMessage: '{{company}}: follow your order #{{number}} here: {{url}}',
      quoteMessage: '{{company}}: see your quote #{{number}} here: {{url}}',
    },
    mail: {
      offerTitle: 'Tell the client it is ready',
      offer: 'Emails {{email}}, with a link to the order.',
      waitingForSync: 'You can email {{email}} once this order has synced.',
      send: 'Send email',
      pending: 'Sending the email to {{email}}…',
      retrying:
        'The email to {{email}} has not gone out yet. It is retried automatically.',
      sent: 'Emailed to {{email}} · {{time}}',
      failedTitle: 'The email could not be sent',
    },
  },
  problems: {
    client_has_no_email: 'This client has no email. Add one to their record.',
    link_expired:
      'This closed 30 days ago or more, so it can no longer have a link.',
    order_not_ready: 'The order is no longer ready for pickup.',
  },
};
