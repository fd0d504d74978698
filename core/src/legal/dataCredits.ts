import type { LegalDocument } from './legalDocument';

export const dataCredits: LegalDocument = {
  title: 'Data credits',
  summary: 'Cairnwell builds on public data and open-source work. Their makers do not endorse it.',
  updatedOn: '8 January 2027',
  sections: [
    {
      heading: 'Food',
      blocks: [
        'Nutrient values come from McCance and Widdowson’s Composition of Foods Integrated Dataset 2021, published by Public Health England, © Crown copyright 2021. Contains public sector information licensed under the Open Government Licence v3.0.',
        'Portion sizes, and foods marked as estimates, were estimated by an AI model and are not part of that dataset.',
        'Packaged foods contain data from Open Food Facts (openfoodfacts.org), made available under the Open Database License (opendatacommons.org/licenses/odbl/1-0). Volunteers enter it, so check it against the pack. Our UK selection is under the same licence: ask us for a free copy.',
      ],
    },
    {
      heading: 'Medicines',
      blocks: [
        'Medicine names are their owners’ trade marks. Cairnwell is not connected with any manufacturer or pharmacy.',
      ],
    },
    {
      heading: 'Maps, type and icons',
      blocks: [
        [
          'Maps are supplied by Google.',
          'The typeface is Manrope, under the SIL Open Font License 1.1.',
          'Icons are from Lucide, under the ISC licence.',
        ],
      ],
    },
  ],
};
