import { Column, ForeignKey, type ColumnOptions } from 'typeorm';

interface IdOptions extends Pick<ColumnOptions, 'primary' | 'nullable'> {
  /** The table whose `id` this names. The row is deleted with the one that it names. */
  references?: string;
}

export function AsciiColumn(length: number, options: ColumnOptions = {}): PropertyDecorator {
  return Column({ type: 'char', length, charset: 'ascii', collation: 'ascii_bin', ...options });
}

/** A UUID. Its foreign key, if any, is named `fk_<class>_<property>`. */
export function IdColumn({ references, ...options }: IdOptions = {}): PropertyDecorator {
  return (target, property) => {
    AsciiColumn(36, options)(target, property);
    if (!references) return;
    const name = `fk_${target.constructor.name}_${String(property)}`;
    ForeignKey(references, 'id', { name, onDelete: 'CASCADE' })(target, property);
  };
}

export function TimeColumn(options: Pick<ColumnOptions, 'nullable'> = {}): PropertyDecorator {
  return Column({ type: 'datetime', precision: 3, ...options });
}

export function FlagColumn(): PropertyDecorator {
  return Column({ type: Boolean });
}

export function EnumColumn(values: string[], options: ColumnOptions = {}): PropertyDecorator {
  return Column({ type: 'enum', enum: values, ...options });
}
