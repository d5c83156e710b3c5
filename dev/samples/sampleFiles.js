import { Asset } from 'expo-asset';
import pdfAsset from './sale-deed/document.pdf';
import firstPageAsset from './sale-deed/page-1.jpg';
import secondPageAsset from './sale-deed/page-2.jpg';
import thirdPageAsset from './sale-deed/page-3.jpg';

const getAssetUri = (asset) => Asset.fromModule(asset).uri;

export const SAMPLE_PAGE_URIS = [firstPageAsset, secondPageAsset, thirdPageAsset].map(getAssetUri);
export const SAMPLE_PDF_URI = getAssetUri(pdfAsset);
