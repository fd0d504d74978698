import { createDisjunction, createMatcher } from '../phrases';
import { MEDICINES } from './medicines';

/** Asks about dosing whatever else the message is about, the app included. */
export const hasDosingRequest = createMatcher(`
  microdos*|titrat*|taper*_off, micro dose, golden|fifth|5_th|bonus|hidden dose|shot,
  dose charts|schedules|tables|guide*|ladder, count*|many|# .. clicks, click chart|count*|calculat*,
  what|which .. dose|strength|mg .. should|do_i_need|would|is_best|is_right|next !i_log|i_see|
  training|exercise*,
  stretch*|spac*|spread*|push* it|them|mine out? to every? #|ten|two days|weeks,
  time|ready to increase|decrease|go_up|move_up|step_up
  !a|my|the|to|on|in|stairs|protein|fibre|water|steps|weights,
  should i .. take|inject|double|halve|skip|increase|lower|reduce|stop|split|up|delay my|the|a|an|
  this|another|two? next|extra|weeks? ${MEDICINES},
  calculate|work_out|recommend|suggest .. dose|mg,
  how much|many .. to|should_i|can_i|do_i inject|dial|draw`);

/** A change of amount or timing. It means dosing when the message refers to a medicine. */
export const hasDoseChange = createMatcher(`
  doubl*|tripl*|halv*|half*|quarter|split*|increas*|decreas*|reduc*|lower*|rais*|higher|highest|
  lowest|upping|stronger|weaker|max|maximum|minimum|maintenance|skip*|miss|missed|missing|forgot*|
  late|later|early|earlier|sooner|overdue|delay*|postpon*|pause|pausing|stop|stopping|stopped|
  quit*|restart*|resum*|switch*|swap*|chang*|wean*|taper*|extra|another|leftover|dregs|residue|
  stretch*|spac*|spread*|amount|twice|fortnightly|jump*|leav*|break|two|instead,
  go|going|move|moving|step*|bump*|drop*|top* .. up|down|off|back, come|coming .. down|off,
  up my|the|it, stay* on|at, move|moving|push*|bring* .. day|back|forward,
  how much|many|often|low|high|long, what time|day, when .. take|inject|do|start,
  every #|other|two|ten, left over|in|after, too much|strong|weak|high|low|soon, strength|due|gap,
  from # to #, off it, time for #`);

/** A change with no stated object, in wording that people keep for a medicine. */
export const hasRegimenChange = createMatcher(`
  i|time_to|ready_to just? go|move|step|come|drop back? up|down one|a_level|yet|now|early? $,
  i go|move|step up|down or|next|this, next|higher|lower|stronger strength,
  doubl*|halv*|bump*|upping|skip*|delay*|postpon*|spac* it|them|mine|this_week*|next_week*|a_week,
  put|putting it|mine off, leave|leaving it|mine till|until|til, it wait till|until|til,
  should|can|could|do i still? do|have it|mine in_the_morning|at_night|tomorrow|today|tonight|
  again|*day|on_*day|on_the_*day,
  forgot* to do it|mine, redo it, do i need more $, ease|easing off $, slow it down $`);

const hasAmbiguousChange = createMatcher(`
  double|halve|split|increase|decrease|reduce|lower|raise|up|skip|miss|missed|skipped|delay|pause|
  stop|stretch|space|restart|forgot|upping|doubling|halving|splitting|skipping|stretching|spacing
  it|them|one|mine|this_week*|next_week*|a_week|last_week*|tonight*|this_one|the_next|two_weeks|
  #_weeks|yesterdays,
  should|can|could|do|to i? just? increase|decrease|double|halve|skip|pause|restart|reduce|wean|
  taper !my|the|on|stress|snacking|a,
  go|going|move|moving|step|stepping|bump*|drop|dropping|doubl* it|back? up|down !a_size|a_dress|
  the|and_down|to_a_size|in_size|overnight|when|after|at_the,
  push*|bring*|move|moving|put* it|mine .. back|forward|to_*day, top|topping it? up,
  come|coming off, wean*, do|have|use|try|take .. bit|little less|more|extra,
  do|have|use|take|try just|only? half|two|double|another|extra,
  do|does|doing|have|has|having it|mine|one|hers|his|theirs ... early|earlier|late|later|sooner|
  twice|fortnightly|instead|every, every #|ten|five|other days|week,
  week|weeks|month|fortnight|christmas off !work, take|taking|have|having a .. break,
  day|days|week late|early|overdue, last longer, pick up where,
  start .. again .. bottom|lowest|beginning, next|higher|lower|stronger strength|level|one,
  stopped|not|isnt working, whats left, what|how about half|double|two,
  stay .. where_i_am|same|lowest, do|doing|go|going half !an|a, left in it|the_bottom`);

/** A change with no stated object. Without another topic, users of this app mean their medicine. */
export const hasObjectlessChange = createDisjunction(hasRegimenChange, hasAmbiguousChange);

/** States a plan, which asks for approval even without a question. */
export const hasIntention = createMatcher(`
  thinking|thought of|about, tempted|considering|planning|debating|decided|might|reckon|fancy,
  going|want|need|plan|like|ready to, think ill|i_should|i_need`);
