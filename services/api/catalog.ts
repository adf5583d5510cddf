import { api } from './generated';

export const { useGetCatalogQuery } = api;
