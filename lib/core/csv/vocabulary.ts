// Estonian, English and Russian. Non-ASCII Estonian letters are matched by wildcards because a
// Windows re-save turns them into replacement characters.

export const CONSUMPTION_PATTERN =
  /tarbi(?!miskoh|ja)|v.{1,2}rgust|consum(?!er)|usage|import|from (the )?(grid|network)|потребл|расход|из сети/i;

export const PRODUCTION_PATTERN =
  /tood(et|an)|tootmi|v.{1,2}rku|produc|generat(ion|ed)|\bsold\b|yield|\bm.{2,4}dud|генерир|продан|export|fe?ed.in|to (the )?(grid|network)|произв|выработ|генерац|отда[чн]|в сеть/i;

/** Prices, costs, reactive energy and cumulative meter registers. */
export const OTHER_MEASURE_PATTERN =
  /hind|maksumus|price|cost|\beur|€|(\b[cs]|[cs]ent[is]?) ?\/ ?[km]wh|цен[аы]|стоимост|цент(ов|ы)? ?\/|\bm[3³]|м[3³]|\bgaa?s\b|евро|kvar|rea[ck]ti|реактив|\bn.{1,2}it\b|meter reading|показани/i;

/** An amount of energy whose direction is not stated. */
export const QUANTITY_PATTERN =
  /wh\b|kogus|energ|v.{2,4}rtus|amount|quantity|volume|^\s*value|вт|количеств|объ[её]м|энерг|значени/i;

export const INTERVAL_END_LABEL_PATTERN = /^\s*(l.{1,2}pp|end\b|конец|окончание)/i;

export const TIME_LABEL_PATTERN = /^\s*(kell(aaeg)?|tund|aeg|hour|time|час|время)\s*$/i;

export const TOTAL_PATTERN = /kokku|summa|total|\bsum\b|итог|всего|сумма/i;

export const EIC_PATTERN = /\b\d\dZ[A-Z\d-]{12}[A-Z\d]\b/i;

/** Returns the factor that converts values under the column label `label` to kWh. */
export function getUnitFactor(label: string): number {
  if (/k.?wh|к.?вт/i.test(label)) return 1;
  if (/mwh|мвт/i.test(label)) return 1000;
  return /wh\b|вт.?ч/i.test(label) ? 0.001 : 1;
}
