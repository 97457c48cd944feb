export const english = {
  spent:
    'spent|paid(?! you| in)|charged|debited|deducted|withdr[ae]wn?|sent(?! you| to you)|bought|purchased|collected|taken|left your|(gone|went) out|money out|received your',
  paying:
    'purchase|payment|transaction|txn|charge|debit|withdrawal|transfer(red)?|used|swiped|tapped|renewed|billed|contactless|standing order|with .{0,24}(visa|mastercard|amex|card|pay)|auto-?pay|tap (and|to) pay|order|subscription|fee',
  received:
    'received|credited|deposit(ed)?|(sent|paid|transferred)( to)? you|paid in(to)?|(been|got|were) paid(?! to)(?= [^a-z])|money in|arrived|landed|came in|incoming|you got|added to your|credit of|salary|payday',
  refunded: 'refund(ed)?|revers(ed|al)|money back|back (on|in|to) your|credited back|gave you|returned',
  failed:
    "declined|denied|rejected|refused|failed|unsuccessful|blocked|stopped|cancell?ed|bounced|unpaid|insufficient|(did|could|was|has|ca)n't (go|be|complete|process|approve|send|pay|enough)\\w*|not (go|be|been|enough|approved|completed|processed|successful|authori[sz]ed)|unable to",
  negation: "not|cannot|\\w+n't",
  ahead:
    "will|\\w+'ll|due|is scheduled|scheduled (for|on|to)|upcoming|coming up|tomorrow|next week|reminder|remember|don't forget|overdue|owed?|statement|renews|expires?|(is|are) (set|going|about) to|pay by|bill is ready|in \\d+ days|(goes|comes|going|coming) out|leaves|leaving|to be|expected|shortly|soon|outstanding",
  asking:
    'request(s|ed|ing)?|ask(s|ed|ing)|wants|approve|confirm|verify|authori[sz]e|did you (try|just)|attempt(ed)?|tried|waiting|awaiting|needs?|would|should',
  offer:
    'offer|win|up to|invite|refer|voucher|coupon|promo\\w*|discount|% off|off (your|on|at|when)|eligible|pre-?approved|apply|when you|if you|get|earn|save|spend|claim|enjoy|unlock|borrow|your next|or more|loan|bonus|could|can|free|congratulations|open an?|sign up|switch|upgrade|deal|sale',
  recap:
    "(this|last) (week|month|year)|so far|in total|weekly|summary|budget|you've used \\d+%|goal|average|than usual",
  code: '(pass)?code|otp|password|pin|tan',
  advice: "not you|if (you|this|it|not)|wasn't you|never|(do not|don't) (share|recogni[sz]e)|call|dial|sms",
  asideBefore:
    'bal(ance)?|available|avl|limit|lmt|left|remaining|you (now |still )?have|down to|above|over|under|below|exceed\\w*|(more|greater) than|threshold|earn(ed|ing)|saved|rounded up|incl\\w*|today|so far',
  asideAfter: 'left(?! your)|remain\\w*|available|balance|alert|limit|threshold|in rewards|so far',
  filler: 'is|are|now|of|at|to|still|was|in|on|your|account|card|credit|stands|spend',
  label: 'merchant|payee|retailer|store|vendor|where|recipient|beneficiary|sender|info|desc(ription)?',
  at: 'at|@',
  to: 'to|towards',
  from: 'from',
  by: 'by|for|on|with|paid|sent',
  did: '(has |have |just )*(sent|paid|refunded|charged|collected|transferred|deposited|took|taken|issued|billed|debited|received)',
  joiner: 'of|the|and|n',
  ending: 'on|for|with|using|via|from|at|was|is|has|ref|utr|upi|avl|bal|card|ending|dated?|txn|today|yesterday',
  own: 'your?|we|card|account|acct?|a/c|(checking|savings|visa|mastercard|debit|credit)\\b|(apple|google|samsung) pay|direct debit|neft|imps|upi|payment|purchase|refund|bill|money|salary|(mon|tues|wednes|thurs|fri|satur|sun)day$|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\\w* \\d+',
  article: 'the|vpa|merchant',
};
