/** `count` selects the form. */
interface PluralMessage {
  one: string;
  other: string;
}

/** The shape that another language must have: the keys of `Messages`, with any text. */
export type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

/** The dotted path of every message in `Messages`. */
export type MessageKey<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${MessageKey<Messages[Key]>}`;
}[keyof Messages & string];

export type MessageAt<Messages, Path> = Path extends `${infer Head}.${infer Tail}`
  ? MessageAt<Messages[Head & keyof Messages], Tail>
  : Messages[Path & keyof Messages];

type PlaceholderName<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | PlaceholderName<Rest>
  : never;

type ParameterName<Message> = Message extends PluralMessage
  ? 'count' | PlaceholderName<Message[keyof Message]>
  : PlaceholderName<Message>;

/** The arguments after the key: none, or one object with a value for each `%{placeholder}`. */
export type MessageArguments<Message> = [ParameterName<Message>] extends [never]
  ? []
  : [params: { [Name in ParameterName<Message>]: Name extends 'count' ? number : string | number }];
