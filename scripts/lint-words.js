/** An ESLint plugin with one rule: a word that a family can see or hear goes through `t()`. */

const WORD = /\p{L}/u;
/** In code, keys and class names are strings too. Wording is told by its capital, or by words in a row. */
const WORDING = /^\W*\p{Lu}\p{Ll}+(?![\p{L}\d])|\p{Ll}{2} \p{Ll}{2}/u;
const WORDED_ATTRIBUTE =
  /^(alt|title|text|placeholder|heading|action|about|instead|aria-(label|description|valuetext))$|(label|Text)$/i;
/** SQL, markup and selectors. */
const NOT_FOR_FAMILIES =
  /^(SELECT|INSERT|UPDATE|DELETE|CREATE|ALTER|FROM|<|\.|button,|Error$)|\b(WHERE|AS)\b/;
const TRANSLATES = ['t', 'msg'];
/** Metadata, and what only a developer reads. */
const EXEMPT = ['Component', 'Directive', 'Error', 'DOMException', 'closest', 'split', 'addListener'];

function someAncestor(node, holds) {
  return node.parent ? holds(node.parent, node) || someAncestor(node.parent, holds) : false;
}

const translated = {
  meta: { messages: { bare: 'Put “{{words}}” through t().' } },
  create(context) {
    const report = (node, words) => {
      const span = node.sourceSpan;
      const at = (offset) => context.sourceCode.getLocFromIndex(offset.offset ?? offset);
      context.report({
        loc: span ? { start: at(span.start), end: at(span.end) } : node.loc,
        messageId: 'bare',
        data: { words: words.trim().slice(0, 40) },
      });
    };
    const inCode = (node, words) => {
      const isExempt = (parent, child) =>
        parent.type === 'TSLiteralType' ||
        parent.operator === '===' ||
        (parent.key === child && !parent.computed) ||
        parent.callee?.type === 'Super' ||
        EXEMPT.includes(parent.callee?.name ?? parent.callee?.property?.name) ||
        (TRANSLATES.includes(parent.callee?.name) && parent.arguments[0] === node);
      if (
        typeof words === 'string' &&
        WORDING.test(words) &&
        !NOT_FOR_FAMILIES.test(words) &&
        !someAncestor(node, isExempt)
      )
        report(node, words);
    };
    const translatedInTemplate = new Set();
    return {
      Literal: (node) => inCode(node, node.value),
      TemplateLiteral: (node) => inCode(node, node.quasis?.map(({ value }) => value.cooked).join('_')),
      Text: (node) => WORD.test(node.value) && report(node, node.value),
      Interpolation: (node) => WORD.test(node.strings.join('')) && report(node, node.strings.join(' ')),
      TextAttribute: (node) =>
        WORDED_ATTRIBUTE.test(node.name) && WORD.test(node.value) && report(node, node.value),
      Call: (node) => node.receiver.name === 't' && translatedInTemplate.add(node.args[0]),
      LiteralPrimitive(node) {
        const isWording =
          typeof node.value === 'string' && (WORDING.test(node.value) || / \p{L}|\p{L} /u.test(node.value));
        if (isWording && !translatedInTemplate.has(node)) report(node, node.value);
      },
    };
  },
};

export default { rules: { translated } };
