import { Carousel } from './Carousel';
import { Chip } from './Chip';
import type { IconName } from './Icon';

interface ChipCarouselProps<Option extends string> {
  options: readonly Option[];
  labels: Record<NoInfer<Option>, string>;
  icons?: Record<NoInfer<Option>, IconName>;
  /** The label of the first chip, which selects null. */
  allLabel: string;
  isRaised?: boolean;
  value: Option | null;
  onChange: (value: Option | null) => void;
}

export function ChipCarousel<Option extends string>({
  options,
  labels,
  icons,
  allLabel,
  isRaised,
  value,
  onChange,
}: ChipCarouselProps<Option>) {
  return (
    <Carousel role="radiogroup">
      {[null, ...options].map((option) => (
        <Chip
          key={option ?? 'all'}
          role="radio"
          label={option ? labels[option] : allLabel}
          icon={option ? icons?.[option] : undefined}
          isRaised={isRaised}
          isSelected={option === value}
          onPress={() => onChange(option === value ? null : option)}
        />
      ))}
    </Carousel>
  );
}
