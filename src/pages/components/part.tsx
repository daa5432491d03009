import type { VNode } from 'preact';
import { conditionLabels, formatWarranty } from '@contract/format';
import { plainText } from '@contract/input/reading';
import { thumbnailOf } from '@contract/media';
import type { PartSummary } from '@contract/records/common';
import type { Offer } from '@contract/records/offer';
import type { Drawing } from '../assets/icons';
import { brandName, useVisit } from '../visit';
import { commonWords } from '../words/common';
import { Pill } from './pieces';

// Decoration only: the first match wins, and anything else gets a gear.
const DRAWINGS: [Drawing, RegExp][] = [
    ['mirror', /مراي|mirror/],
    ['lamp', /فانوس|فوانيس|كشاف|سطب|ستوب|light|lamp/],
    ['dynamo', /دينامو|مارش|alternator|starter/],
    ['gearbox', /فتيس|جيربوكس|gearbox|transmission/],
    ['radiator', /را?دياتير|سربنتين|radiator|condenser/],
    ['bumper', /صدام|bumper/],
    ['panel', /كبوت|شنطه|زجاج|bonnet|hood|trunk|windscreen|windshield/],
    ['door', /باب|door/],
    ['wheel', /جنط|جنوط|كاوتش|طنبور|wheel|tyre|tire/],
    ['spring', /مساعد|سوست|shock|strut|spring/],
    ['engine', /^(?:ال)?(?:مكنه|موتور|محرك)|engine/]
];

function drawingOf(partName: string): Drawing {
    const name = plainText(partName);
    return DRAWINGS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'gear';
}

export function PartPicture({ partName, photoUrl }: { partName: string; photoUrl?: string | null }): VNode {
    return photoUrl ? (
        <img class="picture" src={thumbnailOf(photoUrl)} alt="" loading="lazy" />
    ) : (
        <span class="picture drawing" data-icon={drawingOf(partName)} />
    );
}

export function CarName({ part }: { part: PartSummary }): VNode {
    return (
        <>
            {`${brandName(useVisit(), part.brandId)} `}
            <bdi>{part.model}</bdi>
            {` ${part.year}`}
        </>
    );
}

export function TermPills({ terms }: { terms: Pick<Offer, 'condition' | 'warrantyDays'> }): VNode {
    const { language } = useVisit();
    return (
        <>
            <Pill tone="brand">{conditionLabels[terms.condition][language]}</Pill>
            {terms.warrantyDays !== null && <Pill>{formatWarranty(terms.warrantyDays, language)}</Pill>}
        </>
    );
}

export function Photos({ urls }: { urls: string[] }): VNode | null {
    const words = commonWords[useVisit().language];
    if (urls.length === 0) return null;
    return (
        <div class="row">
            {urls.map((url, index) => (
                <a href={url}>
                    <img class="thumbnail" src={thumbnailOf(url)} alt={`${words.photo} ${index + 1}`} />
                </a>
            ))}
        </div>
    );
}
