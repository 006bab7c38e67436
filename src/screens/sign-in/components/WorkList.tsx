import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { MediaThumbnail } from '../../../components/images/MediaThumbnail';
import { Radio } from '../../../components/controls/Radio';
import { Row } from '../../../components/layout/Row';
import { SectionHeading } from '../../../components/text/SectionHeading';
import type { UnownedItem } from '../../../sync/unowned-work';

interface WorkListProps {
  title: string;
  detail?: string;
  items: readonly UnownedItem[];
  selectedIds: readonly string[];
  onToggle: (id: string) => void;
}

export function WorkList({
  title,
  detail,
  items,
  selectedIds,
  onToggle,
}: WorkListProps): React.JSX.Element | null {
  const { t } = useTranslation();
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} detail={detail} />
      <Card hasSeparators>
        {items.map(item => (
          <Row
            key={item.id}
            role="checkbox"
            aria-checked={selectedIds.includes(item.id)}
            title={item.title}
            subtitle={t(`account.addWork.${item.collectionName}`)}
            leading={
              <MediaThumbnail
                media={item.thumbnail}
                className="my-2 h-11 w-[72px] rounded-thumbnail"
              />
            }
            trailing={<Radio isSelected={selectedIds.includes(item.id)} />}
            onPress={() => onToggle(item.id)}
          />
        ))}
      </Card>
    </>
  );
}
