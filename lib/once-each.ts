/** Works each answer out once, for as long as its key lives. Neither may be changed afterward. */
export function onceEach<Key extends object, Answer>(work: (key: Key) => Answer): (key: Key) => Answer {
  const answers = new WeakMap<Key, Answer>();
  return (key) => {
    if (!answers.has(key)) answers.set(key, work(key));
    return answers.get(key) as Answer;
  };
}

/** As `onceEach`, for work that depends on more than its key. It is done again when one of the others is new. */
export function latestEach<Key extends object, Others extends unknown[], Answer>(
  work: (key: Key, ...others: Others) => Answer,
): (key: Key, ...others: Others) => Answer {
  const answers = new WeakMap<Key, { others: Others; answer: Answer }>();
  return (key, ...others) => {
    let last = answers.get(key);
    if (!last?.others.every((other, at) => other === others[at]))
      answers.set(key, (last = { others, answer: work(key, ...others) }));
    return last.answer;
  };
}
