import { MAX_ACTIVE_CATEGORIES } from '@insights/domain/categories';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import type { Form } from '@/hooks/useForm';
import type { CompanyValues } from '@/lib/company-form';
import { textField } from '@/lib/forms';

export function CategoryFields({ form }: { form: Form<CompanyValues> }): ReactNode {
  const { categories, savedNames } = form.values;
  const canAdd = categories.length < MAX_ACTIVE_CATEGORIES;
  const add = (): void =>
    void form.setValues({ ...form.values, categories: [...categories, ''], savedNames: [...savedNames, null] });
  const remove = (row: number): void => {
    const others = (_: unknown, index: number): boolean => index !== row;
    void form.setValues({
      ...form.values,
      categories: categories.filter(others),
      savedNames: savedNames.filter(others),
    });
  };

  return (
    <View className="gap-2">
      <View>
        <Text variant="label">Sales categories</Text>
        <Text variant="caption">Each day&apos;s sales are entered and charted by these.</Text>
      </View>
      {categories.map((name, row) => (
        <View key={row} className="flex-row gap-2">
          <Field
            {...textField(form, `categories.${row}`)}
            hideLabel
            label={`Category ${row + 1}`}
            placeholder={row === 0 ? 'Retail' : undefined}
            autoFocus={row > 0 && savedNames[row] === null}
            enterKeyHint="next"
            onSubmitEditing={canAdd && name !== '' && row === categories.length - 1 ? add : undefined}
            className="flex-1"
          />
          {categories.length > 1 && (
            <IconButton
              icon="delete-outline"
              tone="bad"
              label={`Remove ${name || 'this row'}`}
              className="mt-0.5"
              onPress={() => remove(row)}
            />
          )}
        </View>
      ))}
      {canAdd && <Button look="tinted" size="small" icon="add" label="Add category" onPress={add} />}
    </View>
  );
}
