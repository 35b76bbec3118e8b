import { type BillProduct, formatNairaShort } from '@naira/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, Icon, RADIUS, Row, SPACE, Segmented, Chips, Text, Touchable, useColors } from '../../ui';
import type { BillFieldProps } from './bill-fields';

/** Priced products as tiles, under their groups. Others, such as prepaid and postpaid, as a switch. */
export function ProductField({
  label,
  form,
  choice: { products, product },
}: BillFieldProps & { label: string }): ReactNode {
  const [browsed, setBrowsed] = useState<string>();
  const field = form.field('productCode');
  if (products.every(({ priceKobo }) => priceKobo === undefined)) {
    const options = products.map(({ code, name }) => ({ value: code, label: name }));
    return (
      options.length > 1 && <Segmented label={label} options={options} {...field} value={product?.code} />
    );
  }

  const groups = [...new Set(products.map(groupOf))];
  const group = browsed ?? (product ? groupOf(product) : groups[0]);
  return (
    <Field label={label} error={field.error}>
      {groups.length > 1 && (
        <View style={styles.groups}>
          <Chips
            label="Validity"
            hidesLabel
            scrolls
            options={groups.map((value) => ({ value, label: value }))}
            value={group}
            onChange={setBrowsed}
          />
        </View>
      )}
      <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" wrap>
        {products
          .filter((listed) => groupOf(listed) === group)
          .map((listed) => (
            <ProductTile
              key={listed.code}
              product={listed}
              isSelected={listed === product}
              onPress={() => field.onChange(listed.code)}
            />
          ))}
        <View style={styles.column} />
      </Row>
    </Field>
  );
}

function groupOf({ group = 'Other' }: BillProduct): string {
  return group;
}

function ProductTile({
  product: { name, priceKobo },
  isSelected,
  onPress,
}: {
  product: BillProduct;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  const look = isSelected
    ? { backgroundColor: colors.actionTint, borderColor: colors.action }
    : { backgroundColor: colors.card, borderColor: colors.fieldLine };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.column, styles.tile, look]}
    >
      <Text>{name}</Text>
      <Row justify="between" gap="xs">
        <Text variant="heading" color={isSelected ? 'action' : 'text'}>
          {priceKobo === undefined ? 'Any amount' : formatNairaShort(priceKobo)}
        </Text>
        {isSelected && <Icon icon={CircleCheck} color="action" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  groups: { paddingBottom: SPACE.xs },
  // An empty column follows the tiles, so that an odd last one keeps its width.
  column: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: SPACE.md },
  tile: {
    paddingVertical: SPACE.md,
    justifyContent: 'space-between',
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
