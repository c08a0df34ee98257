export interface MessageTree {
  [key: string]: string | MessageTree;
}

/** One feature's texts. The French ones must have exactly the keys of the English ones. */
export function defineMessages<Tree extends MessageTree>(messages: {
  en: Tree;
  fr: NoInfer<Tree>;
}): { en: Tree; fr: Tree } {
  return messages;
}
