import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { DAY } from '@contract/durations';
import { nameIn } from '@contract/language';
import type { Brand, PartSummary } from '@contract/records/common';
import { isolate } from '@contract/text';
import { callApi } from '../services/api';
import { useLanguage } from './useLanguage';

export function useBrands(): UseQueryResult<Brand[]> {
    return useQuery({
        queryKey: ['brands'],
        queryFn: async ({ signal }) => (await callApi('listBrands', { signal })).items,
        staleTime: DAY,
        meta: { offline: 'first' }
    });
}

export function useBrandName(): (brandId: string) => string {
    const { language } = useLanguage();
    const { data: brands } = useBrands();
    return (brandId) => {
        const brand = brands?.find(({ id }) => id === brandId);
        return brand ? nameIn(language, brand) : brandId;
    };
}

/** "Toyota Corolla 2015". The model is isolated, or one in the other script would pull the year to its wrong side. */
export function useCarName(): (car: Omit<PartSummary, 'partName'>) => string {
    const brandName = useBrandName();
    return ({ brandId, model, year }) => `${brandName(brandId)} ${isolate(model)} ${year}`;
}
