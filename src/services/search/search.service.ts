// What the rest of the server may ask of the one reader of text.
export { partAskedFor } from './asked-part';
export { filterQuery } from './filters';
export { likenessQueries, modelKeyOf, samePartWord, searchVectorOf } from './index-words';
export { suggestModels } from './model-names';
export { compileSearch } from './query';
export { sectionOfPart } from './section';
