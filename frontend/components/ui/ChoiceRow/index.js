import Icon from '../Icon';
import Row from '../Row';

const ICONS_BY_ROLE = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
};

/** A `Row` that acts as a radio button or, with `role="checkbox"`, as a checkbox. */
export default function ChoiceRow({ selected, role = 'radio', ...rowProps }) {
  return (
    <Row role={role} aria-checked={selected} {...rowProps}>
      <Icon
        name={ICONS_BY_ROLE[role][Number(selected)]}
        size={24}
        tone={selected ? 'good' : 'secondary'}
      />
    </Row>
  );
}
