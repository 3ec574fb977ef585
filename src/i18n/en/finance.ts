export const finance = {
  "finance": {
    "entry": "Entry",
    "newEntry": "New entry",
    "saveEntry": "Save entry",
    "entrySaved_one": "Entry saved.",
    "entrySaved_other": "{{count}} installments saved.",
    "createdBy": "Created by {{name}}",
    "searchPlaceholder": "Name or description",
    "anyStatus": "All but void",
    "remaining": "Remaining",
    "amountRemaining": "{{amount}} remaining",
    "paidSoFar": "{{amount}} paid",
    "paidOfTotal": "{{paid}} paid of {{total}}",
    "paidTotalNeedsPeriod": "Filter by due date to see how much was paid.",
    "payments": "Payments",
    "noPayments": "No payment was recorded.",
    "fullAmount": "Full amount",
    "paysInFull": "This pays it in full.",
    "willRemain": "{{amount}} will remain open.",
    "installmentOf": "{{number}} of {{total}}",
    "installmentHint": "More than one splits the total by month.",
    "installmentPreview": "One a month: {{installments}}",
    "counterpartyPlaceholder": "Supplier or person (optional)",
    "clientOptional": "The client is optional.",
    "removeClient": "Remove client",
    "reasonHint": "It stays in the history with your name.",
    "clientEmptyTitle": "Nothing billed yet",
    "clientEmptyGuidance": "This client’s bills, deposits and payments will show here.",
    "tabs": {
      "calendar": "Calendar",
      "receivables": "Receivables",
      "payables": "Payables"
    },
    "fields": {
      "amount": "Amount",
      "totalAmount": "Total amount",
      "counterparty": "Pay to",
      "date": "Date",
      "description": "Description",
      "due": "Due",
      "dueDate": "Due date",
      "firstDueDate": "First due date",
      "installments": "Installments",
      "method": "Method",
      "reason": "Reason",
      "status": "Status"
    },
    "status": {
      "outstanding": "Unpaid",
      "open": "Open",
      "partial": "Partial",
      "paid": "Paid",
      "overdue": "Overdue",
      "void": "Void"
    },
    "methods": {
      "cash": "Cash",
      "card": "Card",
      "transfer": "Transfer",
      "instant_payment": "Instant"
    },
    "sources": {
      "deposit": "Deposit",
      "refund": "Refund"
    },
    "periods": {
      "any": "Any date",
      "today": "Today",
      "thisMonth": "This month",
      "lastMonth": "Last month",
      "nextMonth": "Next month"
    },
    "receivable": {
      "name": "Receivable",
      "add": "Add a receivable",
      "settle": "Settle receivable",
      "remaining": "To receive",
      "remainingIn": "To receive in {{month}}",
      "paid": "Received",
      "descriptionPlaceholder": "Maintenance contract",
      "emptyTitle": "Nothing to receive",
      "emptyGuidance": "Delivered orders and counter sales show here until they are paid."
    },
    "payable": {
      "name": "Payable",
      "add": "Add a payable",
      "settle": "Settle payable",
      "remaining": "To pay",
      "remainingIn": "To pay in {{month}}",
      "paid": "Paid",
      "descriptionPlaceholder": "Rent, or an invoice number",
      "emptyTitle": "Nothing to pay",
      "emptyGuidance": "Add rent, suppliers and other bills to see them on the calendar."
    },
    "calendar": {
      "previousMonth": "Previous month",
      "nextMonth": "Next month",
      "dueToday": "Due today",
      "dueOn": "Due on {{day}}",
      "emptyTitle": "Nothing due",
      "emptyGuidance": "Days with a dot have something left to settle."
    },
    "settlement": {
      "action": "Settle",
      "submit": "Settle {{amount}}",
      "excess": "{{amount}} more than what remains.",
      "recorded": "Payment of {{amount}} recorded."
    },
    "deposit": {
      "action": "Take a deposit",
      "submit": "Take {{amount}}",
      "excess": "{{amount}} above the total so far. Any excess at delivery becomes a refund.",
      "recorded": "Deposit of {{amount}} recorded."
    },
    "order": {
      "viewSale": "View sale",
      "refundDue": "{{amount}} is owed back to the client.",
      "payRefund": "Pay refund"
    },
    "reversal": {
      "action": "Reverse",
      "badge": "Reversed",
      "title": "Reverse payment",
      "warning": "The amount no longer counts as paid. This cannot be undone.",
      "done": "Payment reversed."
    },
    "void": {
      "title": "Void entry",
      "warning": "It leaves the calendar and the totals. This cannot be undone.",
      "installmentWarning": "Only this installment leaves the calendar and the totals. This cannot be undone.",
      "done": "Entry voided."
    },
    "corrections": {
      "void": "Voided by {{name}} · {{time}}",
      "reversal": "Reversed by {{name}} · {{time}}"
    },
    "unconfirmed": {
      "settlement": "Payment not confirmed",
      "deposit": "Deposit not confirmed",
      "sale": "Sale not confirmed",
      "entry": "Entry not confirmed",
      "guidance": "The connection dropped before the answer came. Send it again before adding another. It will not be recorded twice.",
      "resend": "Send again",
      "confirmed": "Recorded: {{summary}}"
    }
  },
  "sales": {
    "sale": "Sale",
    "own": "My sales",
    "numbered": "Sale #{{number}}",
    "new": "New sale",
    "complete": "Complete sale",
    "recorded": "Sale #{{number}} recorded.",
    "counterSale": "Counter sale",
    "fromOrder": "Delivered order",
    "walkIn": "Walk-in client",
    "clientOptional": "Without a client, it is recorded as a walk-in sale.",
    "seller": "Seller",
    "anySeller": "Any seller",
    "commissionRate": "Commission rate",
    "searchPlaceholder": "Client, sale or order number",
    "voided": "Voided",
    "voidRecord": "Void",
    "emptyTitle": "No sales yet",
    "emptyGuidance": "Deliver an order or sell at the counter, and it shows here.",
    "makeFirst": "Make a sale",
    "clientEmptyGuidance": "This client’s delivered orders and purchases will show here.",
    "clientEmptyOwnGuidance": "Your own sales to this client will show here.",
    "void": {
      "title": "Void sale",
      "counterWarning": "It comes off today’s revenue and the seller’s commission, and its parts go back to stock. Anything paid becomes a refund. This cannot be undone.",
      "orderWarning": "It comes off today’s revenue and the seller’s commission. The order stays delivered, and anything paid becomes a refund. This cannot be undone.",
      "done": "Sale voided."
    }
  },
  "validation": {
    "installmentCount": "Enter a whole number from 1 to 60.",
    "saleItemRequired": "Add a service or a part to sell."
  },
  "problems": {
    "amount_exceeds_remaining": "This is more than what remains to be paid.",
    "date_in_future": "Choose today or an earlier day.",
    "too_many_installments": "The amount is too small for this many installments.",
    "entry_void": "This entry was voided in the meantime.",
    "entry_not_manual": "This entry belongs to a sale or an order. Void the sale instead.",
    "entry_has_payments": "Reverse its payments before voiding it.",
    "sale_voided": "This sale was already voided.",
    "settlement_reversed": "This payment was already reversed."
  }
};
