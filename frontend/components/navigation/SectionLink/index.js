import { Touchable } from '@/components/ui';
import { goToTab } from '@/services/navigation';
import { REPORT_NAMES, useReportPrefetch } from '@/store/endpoints/reports';

/** A link to the section `name`. The link to Reports requests its data as soon as it is touched. */
export default function SectionLink({ name, isSelected, ...rest }) {
  const prefetchReport = useReportPrefetch();
  return (
    <Touchable
      href={`/${name}`}
      navigate={goToTab}
      aria-current={isSelected ? 'page' : undefined}
      accessibilityState={{ selected: isSelected }}
      onPressIn={name === 'reports' ? () => prefetchReport({ name: REPORT_NAMES[0] }) : undefined}
      {...rest}
    />
  );
}
