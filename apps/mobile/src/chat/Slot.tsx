import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { useChatExtensions, type ChatExtension } from './extension';

type SlotName = Exclude<
  keyof ChatExtension,
  'kinds' | 'messageTypes' | 'describeSystemLine' | 'linkCardFor' | 'Provider'
>;

type PropsOf<Name extends SlotName> = ComponentProps<NonNullable<ChatExtension[Name]>>;

/** Renders what every extension has for one slot. */
export function Slot<Name extends SlotName>(props: { name: Name } & PropsOf<Name>): ReactNode {
  return useChatExtensions().map((extension, index) => {
    const Part = extension[props.name] as ComponentType<object> | undefined;
    return Part && <Part key={index} {...props} />;
  });
}
