import { anyLine, id, oneOf } from '@gablebook/rules/inputs/fields.js';
import {
  PROPERTY_TYPES,
  UNIT_STATUSES,
  propertyChange,
  propertyInput,
  unitChange,
  unitInput,
} from '@gablebook/rules/inputs/properties.js';
import * as z from 'zod';
import { route } from '../../http/routes.js';
import {
  centsOut,
  dateOut,
  idOut,
  instantOut,
  listQuery,
  pageOut,
  queryCents,
  queryFlag,
  queryNumber,
} from '../../http/shapes.js';
import { addProperty, changeProperty, getProperty, listProperties } from './properties.js';
import { addUnit, changeUnit, getUnit, listUnits } from './units.js';

const propertyOut = z
  .object({
    id: idOut,
    ownerId: idOut,
    name: z.string(),
    street: z.string(),
    city: z.string(),
    state: z.string(),
    zip: z.string(),
    type: z.enum(PROPERTY_TYPES),
    timeZone: z.string(),
    today: dateOut,
    unitCount: z.int(),
    occupiedCount: z.int(),
    archivedOn: dateOut.nullable(),
    createdAt: instantOut,
  })
  .meta({ id: 'Property' });

const unitOut = z
  .object({
    id: idOut,
    propertyId: idOut,
    propertyName: z.string(),
    label: z.string(),
    beds: z.int(),
    baths: z.number(),
    rentCents: centsOut,
    depositCents: centsOut,
    status: z.enum(UNIT_STATUSES),
    today: dateOut,
    leaseId: idOut.nullable().describe('The lease that occupies it today.'),
    tenantNames: z.string().nullable(),
  })
  .meta({ id: 'Unit' });

export const propertyRoutes = [
  route('GET /properties', {
    summary: 'List properties by name',
    access: 'landlord',
    query: listQuery({
      ownerId: id(),
      name: anyLine(),
      street: anyLine(),
      city: anyLine(),
      state: anyLine().toUpperCase(),
      zip: anyLine(),
      type: oneOf(PROPERTY_TYPES),
      includeArchived: queryFlag(),
    }),
    answer: pageOut(propertyOut),
    run: (ctx, { query }) => listProperties(ctx, query),
  }),
  route('POST /properties', {
    summary: 'Add a property',
    access: 'landlord',
    body: propertyInput,
    status: 201,
    answer: propertyOut,
    run: (ctx, { body }) => addProperty(ctx, body),
  }),
  route('GET /properties/:id', {
    summary: 'Read a property',
    access: 'landlord',
    answer: propertyOut,
    run: (ctx, { params }) => getProperty(ctx, params.id),
  }),
  route('PATCH /properties/:id', {
    summary: 'Change a property',
    access: 'landlord',
    body: propertyChange,
    answer: propertyOut,
    run: (ctx, { params, body }) => changeProperty(ctx, params.id, body),
  }),
  route('GET /units', {
    summary: 'List units by property and label',
    access: 'landlord',
    query: listQuery({
      propertyId: id(),
      label: anyLine(),
      beds: queryNumber(unitInput.shape.beds),
      baths: queryNumber(unitInput.shape.baths),
      rentCents: queryCents(),
      depositCents: queryCents(),
      status: oneOf(UNIT_STATUSES),
    }),
    answer: pageOut(unitOut),
    run: (ctx, { query }) => listUnits(ctx, query),
  }),
  route('POST /units', {
    summary: 'Add a unit',
    access: 'landlord',
    body: unitInput,
    status: 201,
    answer: unitOut,
    run: (ctx, { body }) => addUnit(ctx, body),
  }),
  route('GET /units/:id', {
    summary: 'Read a unit',
    access: 'landlord',
    answer: unitOut,
    run: (ctx, { params }) => getUnit(ctx, params.id),
  }),
  route('PATCH /units/:id', {
    summary: 'Change a unit',
    access: 'landlord',
    body: unitChange,
    answer: unitOut,
    run: (ctx, { params, body }) => changeUnit(ctx, params.id, body),
  }),
];
